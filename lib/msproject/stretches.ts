import type { Stretch } from './records';

/** Puts stretches in order, joins those that touch or overlap, and drops empty ones. */
export function joinStretches(stretches: readonly Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (const { from, to } of stretches.filter((one) => one.from < one.to).sort((a, b) => a.from - b.from)) {
    const last = joined[joined.length - 1];
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

/** What is left of `whole` around the holes. */
export function stretchesAround(whole: Stretch, holes: readonly Stretch[]): Stretch[] {
  const left: Stretch[] = [];
  let { from } = whole;
  for (const hole of joinStretches(holes)) {
    left.push({ from, to: Math.min(hole.from, whole.to) });
    from = Math.max(from, hole.to);
  }
  left.push({ from, to: whole.to });
  return left;
}

export function addStretches(byTask: Map<number, Stretch[]>, taskUid: number, stretches: Stretch[]): void {
  const known = byTask.get(taskUid);
  if (known) stretches.forEach((stretch) => known.push(stretch));
  else byTask.set(taskUid, stretches);
}
