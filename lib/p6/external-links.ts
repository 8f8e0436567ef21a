import type { Pacer } from '../io/pacer';
import type { Activity, ExternalLink, LinkTerms, Project } from '../model/schedule';
import type { P6Details, P6Link } from './records';

/** A project of the file. One that is only referred to has nowhere to list its links. */
export interface LinkedProject extends Pick<Project, 'name' | 'activities'>, Partial<Pick<Project, 'externalLinks'>> {
  details: ReadonlyMap<string, P6Details>;
}

interface End {
  project: LinkedProject;
  activity: Activity;
}

/** Lists each link between two projects at both of its ends. P6 XML states it in either project, or in both. */
export async function addExternalLinks(projects: readonly LinkedProject[], pacer: Pacer): Promise<void> {
  if (projects.length < 2) return;
  const anywhere = new Map<string, End>();
  // The projects of an XER share one map of details, and one set of ids.
  const endsByDetails = new Map<LinkedProject['details'], Map<string, End>>();
  for (const project of projects) {
    const own = endsByDetails.get(project.details) ?? new Map<string, End>();
    endsByDetails.set(project.details, own);
    await pacer.each(project.activities, (activity) => {
      const end = { project, activity };
      own.set(activity.id, end);
      anywhere.set(activity.id, end);
    });
  }

  const listed = new Set<string>();
  for (const [details, own] of Array.from(endsByDetails)) {
    const endOf = (id: string): End | undefined => own.get(id) ?? anywhere.get(id);
    await pacer.each(Array.from(details.keys()), (successorId) => {
      const successor = endOf(successorId);
      details.get(successorId)!.predecessors.forEach((link) => {
        const predecessor = endOf(link.predecessorId);
        if (!predecessor || !successor || predecessor.project === successor.project) return;
        const key = `${link.predecessorId}\0${successorId}\0${link.type}`;
        if (listed.has(key)) return;
        listed.add(key);
        const terms = { type: link.type, lagDays: lagDaysOf(link, predecessor.activity), isElapsed: false };
        successor.project.externalLinks?.push({ ...terms, ...seenFrom(successor, 'predecessor', predecessor) });
        predecessor.project.externalLinks?.push({ ...terms, ...seenFrom(predecessor, 'successor', successor) });
      });
    });
  }
}

/** P6 shows a lag in days of the predecessor's calendar, whichever calendar it counts on. */
export function lagDaysOf({ lagHours }: P6Link, predecessor: Activity): number {
  return (lagHours ?? 0) / predecessor.calendar.hoursPerDay;
}

function seenFrom(own: End, role: ExternalLink['role'], other: End): Omit<ExternalLink, keyof LinkTerms> {
  return { rowId: own.activity.id, role, other: other.activity, otherProject: other.project.name };
}
