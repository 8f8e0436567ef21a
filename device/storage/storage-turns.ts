// The whole process shares one queue, since Android may mount a second app while the first is still writing.
let lastTurn: Promise<unknown> = Promise.resolve();

/** Each change reads the index and writes it back, so two must never overlap. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = afterTurns(work);
  lastTurn = result.catch(() => undefined);
  return result;
}

/** Waits for the changes under way, and holds up none that follow. */
export function afterTurns<Result>(work: () => Promise<Result>): Promise<Result> {
  return lastTurn.then(work);
}
