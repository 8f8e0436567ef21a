import { oncePer } from './once-per';
import type { Project } from './schedule';

/**
 * How many levels at the top of the outline are only the job's title: a single branch that holds all the others.
 * Planners reword it with each update, and it says nothing about any one activity.
 */
export const titleLevelsOf = oncePer(({ wbs }: Project): number => {
  const widths: number[] = [];
  wbs.forEach(({ depth }) => (widths[depth] = (widths[depth] ?? 0) + 1));
  let levels = 0;
  while (widths[levels] === 1 && levels + 1 < widths.length) levels++;
  return levels;
});
