/** Counts the app's own entries under the current one, which a reload keeps. */
const depthNow = (): number => (history.state as { depth?: number } | null)?.depth ?? 0;

let knownDepth = depthNow();

/** Gives Back an entry to take for each screen above Home. The address stays, since no screen can be linked to. */
export function keepHistoryDeep(screens: number): void {
  while (knownDepth < screens) history.pushState({ depth: ++knownDepth }, '');
}

/** `goBack` says whether there was a screen to leave. If not, Back passes the spare entries and leaves the app. */
export function listenForBrowserBack(goBack: () => boolean): () => void {
  const listener = (): void => {
    const isBack = depthNow() < knownDepth;
    knownDepth = depthNow();
    if (isBack && !goBack()) history.go(-knownDepth - 1);
  };
  addEventListener('popstate', listener);
  return () => removeEventListener('popstate', listener);
}
