import { compareProjects, type Comparison } from '@/lib/changes/comparison';
import { Pacer } from '@/lib/io/pacer';
import { summaryOf } from '@/lib/library/fingerprint';
import { compareAges, isPartialBeside } from '@/lib/library/order';
import { likenessOf, mostAlike, type Verdict } from '@/lib/library/recognition';
import type { Project, Schedule } from '@/lib/model/schedule';

import type { Terminal } from './terminal';

export interface Since {
  sameJob: Verdict;
  comparison: Comparison;
}

/** Compares with the project of the earlier file that is most like the current one. */
export async function compareSince(
  earlierFile: Schedule,
  file: Schedule,
  project: Project,
  terminal: Terminal,
): Promise<Since> {
  const pacer = new Pacer({ sliceMs: Infinity });
  const [earlierSummary, summary] = [await summaryOf(earlierFile, pacer), await summaryOf(file, pacer)];
  const current = summary[file.projects.indexOf(project)];
  const [earlier] = mostAlike(summary, current, earlierSummary);
  const name = earlierFile.fileId;
  const { verdict } = likenessOf(current, earlier, name === file.fileId);
  const isLaterPartial = isPartialBeside(current.facts, earlier.facts);
  if (verdict === 'no') terminal.warn(`${name} looks like another job: few activity names are in both.`);
  else if (isLaterPartial) terminal.warn(`${file.fileId} holds only a part of the job, so nothing counts as removed.`);
  else if (compareAges(earlier.facts, current.facts) > 0) terminal.warn(`${name} is the newer of the two.`);

  const sides = { isLaterPartial, isEarlierPartial: isPartialBeside(earlier.facts, current.facts) };
  const earlierProject = earlierFile.projects[earlierSummary.indexOf(earlier)];
  return { sameJob: verdict, comparison: await compareProjects(earlierProject, project, pacer, sides) };
}
