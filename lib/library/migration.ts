import * as v from 'valibot';

import { NO_TRADES } from '../trades/choices';
import { joinedChoices, type JobChoices } from './choices';
import { newJob } from './filing';
import type { FollowedProject, Job, ReplacedFile } from './job';
import { inOrder } from './order';
import {
  COPY_FIELDS,
  FORMAT_VERSION,
  JOB_CHOICES,
  soundAmong,
  soundLibrary,
  TRADES,
  UNKNOWN_FACTS,
  unreadFile,
  type Stored,
  type StoredLibrary,
} from './stored';

const OLD_INDEX = v.object({ recents: v.array(v.unknown()), jobs: v.array(v.unknown()) });

/** A recent of formats 1 and 2 was one file. Format 1 lacks the last three fields. */
const OLD_RECENT = v.object({
  ...COPY_FIELDS,
  projectName: v.fallback(v.string(), ''),
  dataDate: v.fallback(v.nullable(v.number()), null),
  versions: v.optional(v.array(v.object({ projectId: v.string(), versionId: v.string() })), []),
  inheritedVersionIds: v.optional(v.array(v.string()), []),
  isSample: v.optional(v.boolean()),
});

/** A job of format 2 was one project. Its versions stood oldest first, and some had no copy. */
const OLD_JOB = v.object({
  id: v.string(),
  choices: v.object({
    trades: v.fallback(TRADES, NO_TRADES),
    start: v.nullish(v.object({ mode: v.unknown() })),
    exportChoices: v.optional(v.unknown()),
  }),
  versions: v.array(
    v.object({
      ...v.entriesFromList(['id', 'fileName', 'projectId', 'projectName', 'calendarName'], v.string()),
      ...v.entriesFromList(['activityCount', 'finishedCount', 'digest'], v.number()),
      ...v.entriesFromList(['isListed', 'mayBeIncomplete'], v.boolean()),
      dataDate: v.nullable(v.number()),
    }),
  ),
});

type OldRecent = v.InferOutput<typeof OLD_RECENT>;
type OldJob = v.InferOutput<typeof OLD_JOB>;

const listPathOf = (versionId: string): string => `versions/${versionId}.list`;

const SAMPLE_OF_FORMAT_1 = 'Sample - Mill Creek Health Center.xer';

/** Reads the stored index, whichever release wrote it. */
export function libraryOf(index: Stored | null): StoredLibrary {
  if (!index || index.version === FORMAT_VERSION) return soundLibrary(index?.value);
  const old = index.version === 1 ? { recents: index.value, jobs: [] } : index.value;
  if (!v.is(OLD_INDEX, old)) return soundLibrary(null);
  const recents = soundAmong(OLD_RECENT, old.recents);
  const oldJobs = soundAmong(OLD_JOB, old.jobs);

  // A file of several projects belonged to several jobs. It now goes with the project that it last showed.
  const groups = new Map<string, OldRecent[]>();
  for (const recent of recents) {
    const id = oldJobs.find((job) => placeIn(job, recent) >= 0)?.id ?? recent.id;
    groups.set(id, [...(groups.get(id) ?? []), recent]);
  }
  const library = Array.from(groups, ([id, own]) => jobOf(id, own, oldJobs));
  return { library, isWhole: recents.length === old.recents.length };
}

/** Finds the project that a recent last showed among a job's versions, or gives -1. */
function placeIn({ versions }: OldJob, recent: OldRecent): number {
  const link = recent.versions.find(({ projectId }) => projectId === recent.lastProjectId);
  return versions.findIndex(({ id }) => id === link?.versionId);
}

function jobOf(id: string, recents: OldRecent[], oldJobs: OldJob[]): Job {
  const own = oldJobs.find((job) => job.id === id);
  const files = recents.map((recent) => {
    const { projectName: name, dataDate, versions, inheritedVersionIds, isSample, ...copy } = recent;
    const arrival = own ? placeIn(own, recent) : 0;
    const finishedCount = own?.versions[arrival].finishedCount ?? 0;
    const file = unreadFile(copy, { id: recent.lastProjectId ?? '', name, dataDate, finishedCount });
    return { ...file, arrival, replaced: replacedBy(recent, oldJobs, recents) };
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

/** Gives, by project, the version before this recent's where only its list is left. */
function replacedBy(recent: OldRecent, oldJobs: OldJob[], recents: OldRecent[]): Record<string, ReplacedFile> {
  const replaced: Record<string, ReplacedFile> = {};
  for (const { projectId, versionId } of recent.versions) {
    const versions = oldJobs.find((job) => job.versions.some(({ id }) => id === versionId))?.versions ?? [];
    const place = versions.findIndex(({ id }) => id === versionId);
    const before = versions.slice(0, place).findLast(({ digest }) => digest !== versions[place].digest);
    const hasCopy = recents.some((one) => one.versions.some((link) => link.versionId === before?.id));
    if (!before?.isListed || hasCopy) continue;
    const { id, fileName, dataDate, activityCount, mayBeIncomplete } = before;
    const facts = { ...UNKNOWN_FACTS, dataDate, activityCount, mayBeIncomplete };
    replaced[projectId] = { id, displayName: fileName, facts, listPath: listPathOf(id) };
  }
  return replaced;
}

function holderOf(versionId: string, recents: OldRecent[]): OldRecent | undefined {
  return recents.find(
    ({ versions, inheritedVersionIds }) =>
      versions.some((link) => link.versionId === versionId) || inheritedVersionIds.includes(versionId),
  );
}

function choicesOf(job?: OldJob): JobChoices {
  return v.parse(JOB_CHOICES, { start: job?.choices.start?.mode, exportChoices: job?.choices.exportChoices });
}

function projectOf(job: OldJob, recents: OldRecent[], jobId: string): FollowedProject {
  const links = recents.flatMap(({ id, versions }) =>
    versions
      .filter((link) => job.versions.some((one) => one.id === link.versionId))
      .map((link) => [id, link.projectId]),
  );
  const newest = job.versions.findLast(({ id }) => holderOf(id, recents))!;
  return {
    id: `${jobId}-${job.id}`,
    idInFile: Object.fromEntries(links),
    lastSeen: { id: newest.projectId, name: newest.projectName },
    trades: job.choices.trades,
    calendarName: newest.calendarName,
    calendarPaths: [],
    inheritance: { fileId: holderOf(newest.id, recents)!.id, listPath: listPathOf(newest.id) },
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
