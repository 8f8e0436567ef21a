import { Pacer } from '@/lib/io/pacer';
import { compareVersions, type Comparison } from '@/lib/jobs/comparison';
import { firstEventKeys, followEventKeys, type JobEventKeys } from '@/lib/jobs/event-keys';
import { arrivalOf } from '@/lib/jobs/fingerprint';
import { byLikeness, compareAges, likenessOf, type Verdict } from '@/lib/jobs/recognition';
import type { Project, Schedule } from '@/lib/model/schedule';

import type { Terminal } from './terminal';

export interface NamedProject {
  project: Project;
  fileName: string;
}

/** What the app knows from a job's stored versions. */
export interface History {
  sameJob?: Verdict;
  comparison: Comparison | null;
  eventKeys: JobEventKeys;
}

/** Both names, since half of all Project files are titled "Project1". */
function defaultJobName({ project, fileName }: NamedProject): string {
  return `${fileName}\n${project.name}`;
}

export function firstVersion(current: NamedProject, jobName = defaultJobName(current)): History {
  return { comparison: null, eventKeys: { current: firstEventKeys(jobName), earlier: null } };
}

/** Compares with the project of the earlier file that is most like the current one. */
export async function historySince(
  earlierFile: Schedule,
  current: NamedProject,
  givenJobName: string | undefined,
  terminal: Terminal,
): Promise<History> {
  const pacer = new Pacer({ sliceMs: Infinity });
  const arrival = await arrivalOf(current.project, pacer);
  const candidates = [];
  for (const project of earlierFile.projects) {
    const { fingerprint } = await arrivalOf(project, pacer);
    candidates.push({ project, fingerprint, likeness: likenessOf(arrival, fingerprint) });
  }
  const [{ project, fingerprint, likeness }] = candidates.sort((a, b) => byLikeness(a.likeness, b.likeness));
  const fileName = earlierFile.fileId;
  if (likeness.verdict === 'no') terminal.warn(`${fileName} looks like another job: few activity names are in both.`);
  else if (compareAges(fingerprint, arrival.fingerprint) > 0) terminal.warn(`${fileName} is the newer of the two.`);

  const comparison = await compareVersions(project, current.project, pacer);
  // The earlier file's own events are the ones to correct, unless they are another job's.
  const jobName = givenJobName ?? defaultJobName(likeness.verdict === 'no' ? current : { project, fileName });
  const earlierKeys = firstEventKeys(jobName);
  const keys = await followEventKeys(current.project, comparison, { earlierKeys, jobName }, pacer);
  return { sameJob: likeness.verdict, comparison, eventKeys: { current: keys, earlier: earlierKeys } };
}
