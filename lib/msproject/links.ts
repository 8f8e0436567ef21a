import type { Pacer } from '../io/pacer';
import { STANDARD_CALENDAR } from '../model/calendar';
import { oncePer } from '../model/once-per';
import type { ExternalLink, LinkTerms, Relation } from '../model/schedule';
import { MINUTES_PER_DAY } from '../model/wall-time';
import { activityOf } from './activity';
import type { TaskRow, TaskTree } from './outline';
import type { LinkRecord, ProjectRecords, TaskRecord } from './records';
import { PROJECT_FILE_ENDING } from './vocabulary';

/** The file's own project, or one that is inserted in it. */
export interface Plan {
  records: ProjectRecords;
  tree: TaskTree;
  minutesPerDay: number;
  /** What links from other plans call it. */
  fileName: string;
}

/** A path to a task ends in its row's number. */
const ROW_IN_PATH = /\\(\d+)$/;

interface Links {
  relations: Relation[];
  externalLinks: ExternalLink[];
}

/** Project's paths are those of Windows. */
export function fileNameOf(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('\\'), path.lastIndexOf('/')) + 1).trim();
}

/** A link between two plans of the file is a relation like any other. One to a ghost task leaves the file. */
export async function linksOf(plans: readonly Plan[], pacer: Pacer): Promise<Links> {
  const links: Links = { relations: [], externalLinks: [] };
  const rowAt = rowFinder(plans);
  for (const { records, tree, minutesPerDay } of plans) {
    await pacer.each(records.links, (link) => {
      const { predecessorPath, predecessorUid } = link;
      const predecessor = predecessorPath === undefined ? tree.byUid.get(predecessorUid) : rowAt(predecessorPath);
      const successor = tree.byUid.get(link.successorUid);
      if (predecessor && successor) {
        if (predecessor === successor) return;
        const { type, lagDays, isElapsed } = termsOf(link, predecessor.task, minutesPerDay);
        links.relations.push({ predecessorId: predecessor.id, successorId: successor.id, type, lagDays, isElapsed });
        return;
      }
      const own = successor ?? predecessor;
      const ghost = tree.ghosts.get(successor ? predecessorUid : link.successorUid);
      if (!own || !ghost) return;
      links.externalLinks.push({
        rowId: own.id,
        role: successor ? 'predecessor' : 'successor',
        // Its row number is that of the ghost, and not the one in its own file.
        other: { ...activityOf(ghost, STANDARD_CALENDAR, minutesPerDay), code: '' },
        otherProject: fileNameOf((ghost.otherFile ?? '').replace(ROW_IN_PATH, '')),
        ...termsOf(link, predecessor?.task ?? ghost, minutesPerDay),
      });
    });
  }
  return links;
}

/** A percentage is a share of the predecessor's duration, and so counts that task's kind of day. */
function termsOf(
  { type, lag, isPercent, isElapsed: isLagElapsed }: LinkRecord,
  predecessor: TaskRecord,
  minutesPerDay: number,
): LinkTerms {
  const isElapsed = isPercent ? predecessor.isElapsed : isLagElapsed;
  const minutes = isPercent ? ((predecessor.durationMinutes ?? 0) * lag) / 100 : lag;
  return { type, lagDays: minutes / (isElapsed ? MINUTES_PER_DAY : minutesPerDay), isElapsed };
}

/** Finds the row of a path such as `C:\Jobs\Block A.mpp\12`. Folders and endings change as files move, so only the name counts. */
function rowFinder(plans: readonly Plan[]): (path: string) => TaskRow | undefined {
  const stemOf = (fileName: string): string => fileName.replace(PROJECT_FILE_ENDING, '').toLowerCase();
  const plansByStem = new Map(plans.map((plan) => [stemOf(plan.fileName), plan]));
  const rowsById = oncePer(({ tree }: Plan) => new Map(tree.rows.map((row) => [row.task.rowId, row])));
  return (path) => {
    const parts = ROW_IN_PATH.exec(path);
    const plan = parts ? plansByStem.get(stemOf(fileNameOf(path.slice(0, parts.index)))) : undefined;
    return plan && rowsById(plan).get(Number(parts![1]));
  };
}
