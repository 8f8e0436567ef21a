/** react-native-fs strips `file://` without decoding what follows, so it is only ever given plain paths. */
export function pathOfUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\/[^/]*/, ''));
}

export function uriOfPath(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function nameInUri(uri: string): string {
  const segment = uri.replace(/[?#].*/, '').replace(/.*\//, '');
  try {
    return decodeURIComponent(segment).replace(/.*\//, '');
  } catch {
    return segment;
  }
}
