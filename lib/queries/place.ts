import type { Project } from '../model/schedule';
import { wbsPath } from '../model/wbs-path';

const PATH_SEPARATOR = ' › ';

/** Where work is: the last two WBS levels. Many activities share a name, and this tells them apart. */
export function placeOf(project: Project, wbsId: string | null): string {
  return pathText(project, wbsId, 2);
}

/** The WBS names from the top down, or only the last few. */
export function pathText(project: Project, wbsId: string | null, levels = Infinity): string {
  return wbsPath(project, wbsId)
    .map((node) => node.name || node.code)
    .slice(-levels)
    .join(PATH_SEPARATOR);
}
