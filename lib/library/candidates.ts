import type { Pacer } from '../io/pacer';
import type { NamesIn } from '../io/text/choose-code-page';
import { codePageOf } from './corrections';
import { nameHashesOf, type Fingerprint, type Summary } from './fingerprint';
import type { Job, RecentFile } from './job';
import { byLikeness, likenessOf, sharedNameCount, type Likeness } from './recognition';

/** The summary is that of the job's newest file. */
export interface KnownJob {
  job: Job;
  summary: Summary;
}

export interface Candidate extends Likeness {
  job: Job;
}

/** The project that stands for a file, or else its largest. */
export function standIn(summary: Summary, projectId: string | null): Fingerprint {
  return (
    summary.find(({ facts }) => facts.id === projectId) ??
    summary.reduce((largest, next) => (next.facts.activityCount > largest.facts.activityCount ? next : largest))
  );
}

/** The jobs that a file may be an update of, the best match first. */
export async function candidatesFor(
  file: Pick<RecentFile, 'displayName' | 'lastProjectId'>,
  summary: Summary,
  known: KnownJob[],
  pacer: Pacer,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const { job, summary: kept } of known) {
    const [newest] = job.files;
    // Between two files of several projects, the user may have picked another one this time.
    const projects = kept.length > 1 ? summary : [standIn(summary, file.lastProjectId)];
    const hasSameFileName = newest.displayName === file.displayName;
    const likenesses = projects.map((one) => likenessOf(one, standIn(kept, newest.lastProjectId), hasSameFileName));
    candidates.push({ job, ...likenesses.sort(byLikeness)[0] });
    await pacer.step();
  }
  return candidates.filter(({ verdict }) => verdict !== 'no').sort(byLikeness);
}

/** The code page of a job that shares half its names with the file, when that is read in this page. */
export async function codePageOfJob(namesIn: NamesIn, known: KnownJob[], pacer: Pacer): Promise<string | null> {
  let best = { codePage: null as string | null, shared: 0 };
  for (const codePage of new Set(known.flatMap(({ job }) => codePageOf(job) ?? []))) {
    const kept = known.filter(({ job }) => codePageOf(job) === codePage).flatMap(({ summary }) => summary);
    for (const projectNames of await namesIn(codePage)) {
      const names = await nameHashesOf(projectNames, pacer);
      for (const fingerprint of kept) {
        const shared = sharedNameCount(names, fingerprint);
        const isAlike = shared * 2 >= Math.min(names.size, fingerprint.names.length);
        if (isAlike && shared > best.shared) best = { codePage, shared };
      }
    }
  }
  return best.codePage;
}
