/** No other app can hand a file to a web page, so the picker is the only way in. */
export function listenForFiles(): null {
  return null;
}

export async function clearIncomingLeftovers(): Promise<void> {}
