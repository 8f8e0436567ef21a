import { NO_TRADES, type TradeChoices } from '../trades/choices';
import type { StartMode } from '../queries/reference-day';
import { joinedChoices, type ExportChoices, type JobChoices } from './choices';
import { newJob } from './filing';
import type { FollowedProject, Job, RecentFile, StagedCopy } from './job';
import { inOrder } from './order';
import {
  fieldsOf,
  FORMAT_VERSION,
  isCopy,
  isListOf,
  soundLibrary,
  unreadFile,
  withDefaults,
  type Stored,
  type StoredLibrary,
} from './stored';

/** A recent of formats 1 and 2 was one file. Format 1 lacks the last three fields. */
interface OldRecent
  extends StagedCopy, Pick<RecentFile, 'format' | 'lastOpenedAt' | 'contentHash' | 'encoding' | 'lastProjectId'> {
  projectName: string;
  dataDate: number | null;
  versions?: { projectId: string; versionId: string }[];
  inheritedVersionIds?: string[];
  isSample?: boolean;
}

/** A job of format 2 was one project. Its versions stood oldest first, and some had no copy. */
interface OldJob {
  id: string;
  choices?: { trades?: TradeChoices; start?: { mode: StartMode } | null; exportChoices?: ExportChoices };
  versions: { id: string; projectId: string; projectName: string; finishedCount: number; calendarName: string }[];
}

const SAMPLE_OF_FORMAT_1 = 'Sample - Mill Creek Health Center.xer';

/** Reads the stored index, whichever release wrote it. */
export function libraryOf(index: Stored | null): StoredLibrary {
  if (!index || index.version === FORMAT_VERSION) return soundLibrary(index?.value);
  const { recents: rows, jobs } = index.version === 1 ? { recents: index.value, jobs: [] } : fieldsOf(index.value);
  if (!Array.isArray(rows) || !Array.isArray(jobs)) return soundLibrary(null);
  const recents: OldRecent[] = rows.filter((row) => isCopy(fieldsOf(row)));
  const oldJobs: OldJob[] = jobs.filter((job) => isListOf(fieldsOf(job).versions, ({ id }) => typeof id === 'string'));

  // A file of several projects belonged to several jobs. It now goes with the project that it last showed.
  const groups = new Map<string, OldRecent[]>();
  for (const recent of recents) {
    const id = oldJobs.find((job) => placeIn(job, recent) >= 0)?.id ?? recent.id;
    groups.set(id, [...(groups.get(id) ?? []), recent]);
  }
  const library = Array.from(groups, ([id, own]) => jobOf(id, own, oldJobs));
  return { library, isWhole: recents.length === rows.length };
}

/** Where the project that a recent last showed stood among a job's versions, or -1. */
function placeIn({ versions }: OldJob, recent: OldRecent): number {
  const link = recent.versions?.find(({ projectId }) => projectId === recent.lastProjectId);
  return versions.findIndex(({ id }) => id === link?.versionId);
}

function jobOf(id: string, recents: OldRecent[], oldJobs: OldJob[]): Job {
  const own = oldJobs.find((job) => job.id === id);
  const files = recents.map((recent) => {
    const { projectName: name, dataDate, versions, inheritedVersionIds, isSample, ...copy } = recent;
    const arrival = own ? placeIn(own, recent) : 0;
    const finishedCount = own?.versions[arrival].finishedCount ?? 0;
    return { ...unreadFile(copy, { id: recent.lastProjectId ?? '', name, dataDate, finishedCount }), arrival };
  });
  const held = oldJobs.filter((job) => job.versions.some((version) => holderOf(version.id, recents)));
  const [first] = recents;
  return inOrder({
    ...newJob(id, files),
    choices: [own, ...held].map(choicesOf).reduce(joinedChoices),
    projects: held.length > 0 ? held.map((job) => projectOf(job, recents, id)) : [projectWithoutJob(first)],
    isSample: first.isSample ?? (first.sourceUri === null && first.displayName === SAMPLE_OF_FORMAT_1),
    isUnfiled: !own,
  });
}

function holderOf(versionId: string, recents: OldRecent[]): OldRecent | undefined {
  return recents.find(
    ({ versions = [], inheritedVersionIds = [] }) =>
      versions.some((link) => link.versionId === versionId) || inheritedVersionIds.includes(versionId),
  );
}

function choicesOf(job?: OldJob): JobChoices {
  return withDefaults({ start: job?.choices?.start?.mode ?? null, exportChoices: job?.choices?.exportChoices });
}

function projectOf(job: OldJob, recents: OldRecent[], jobId: string): FollowedProject {
  const links = recents.flatMap(({ id, versions = [] }) =>
    versions
      .filter((link) => job.versions.some((one) => one.id === link.versionId))
      .map((link) => [id, link.projectId]),
  );
  const newest = job.versions.findLast(({ id }) => holderOf(id, recents))!;
  const trades = { ...NO_TRADES, ...job.choices?.trades };
  // A tick had only a key and a name. It gets the rest when it is taken over.
  const edits = trades.edits.map((edit) => ({
    ...edit,
    ticks: edit.ticks.map((tick) => ({ ...tick, fileId: null, id: '', place: '' })),
  }));
  return {
    id: `${jobId}-${job.id}`,
    idInFile: Object.fromEntries(links),
    lastSeen: { id: newest.projectId, name: newest.projectName },
    trades: { ...trades, edits },
    calendarName: newest.calendarName,
    calendarPaths: [],
    inheritance: { fileId: holderOf(newest.id, recents)!.id, listPath: `versions/${newest.id}.list` },
  };
}

/** Format 1 made its UIDs from the project's name, or else the file's. */
function projectWithoutJob({ id, displayName, lastProjectId, projectName }: OldRecent): FollowedProject {
  return {
    id,
    idInFile: {},
    lastSeen: { id: lastProjectId ?? '', name: projectName },
    trades: NO_TRADES,
    calendarName: projectName || displayName,
    calendarPaths: [],
    inheritance: { fileId: id, listPath: null },
  };
}
