/** A phone has its own Back, which the navigator follows. */
export function keepHistoryDeep(_screens: number): void {}

export function listenForBrowserBack(_goBack: () => boolean): () => void {
  return () => {};
}
