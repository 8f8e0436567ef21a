import * as v from 'valibot';

import type { ScheduleFormat } from '../model/schedule';
import type { TradeChoice, TradeChoices, WhoSource } from '../trades/choices';
import type { TradeId } from '../trades/word-lists';
import type { CalendarRecord } from './calendar';
import { DEFAULT_JOB_CHOICES, type ExportChoices, type JobChoices } from './choices';
import type { ProjectFacts, Summary } from './fingerprint';
import type { FollowedProject, Job, Library, RecentFile, StagedCopy } from './job';

export const FORMAT_VERSION = 3;

type Shape<Value> = v.GenericSchema<unknown, Value>;

const text = v.string();
const maybeText = v.nullable(text);
const maybeNumber = v.nullable(v.number());

/** Checking each of many thousand entries would stall the screen. */
const longList = <Item>(): Shape<Item[]> => v.custom<Item[]>(Array.isArray);

/** Every stored value is wrapped in this. */
export const STORED = v.object({ version: v.number(), value: v.unknown() });
export type Stored = v.InferOutput<typeof STORED>;

const FACTS: Shape<ProjectFacts> = v.object({
  ...v.entriesFromList(['id', 'name'], text),
  ...v.entriesFromList(['dataDate', 'savedAt', 'finishDate', 'statusDay'], maybeNumber),
  ...v.entriesFromList(['percentComplete', 'activityCount', 'finishedCount', 'subprojectCount', 'digest'], v.number()),
  mayBeIncomplete: v.boolean(),
});

export const SUMMARY: Shape<Summary> = v.pipe(
  v.array(v.object({ facts: FACTS, ...v.entriesFromList(['names', 'work', 'finishedDays'], longList<number>()) })),
  v.nonEmpty(),
);

export const CALENDAR_RECORD: Shape<CalendarRecord> = v.object({
  events: longList<CalendarRecord['events'][number]>(),
  sequences: v.record(text, v.number()),
});

/** These fields are the same in every format. */
export const COPY_FIELDS = {
  ...v.entriesFromList(['id', 'displayName', 'localPath', 'contentHash'], text),
  ...v.entriesFromList(['sourceUri', 'lastProjectId', 'encoding'], v.nullish(text, null)),
  ...v.entriesFromList(['sizeBytes', 'lastOpenedAt'], v.number()),
  format: v.picklist<ScheduleFormat[]>(['MPP', 'MPX', 'XER', 'MSPDI', 'PMXML']),
};

const FILE: Shape<RecentFile> = v.object({
  ...COPY_FIELDS,
  arrival: v.number(),
  facts: FACTS,
  summaryPath: maybeText,
  failsToRead: v.boolean(),
  replaced: v.optional(v.record(text, v.object({ id: text, displayName: text, facts: FACTS, listPath: text }))),
});

/** What is missing or unsound takes its default, so that a new field needs no migration. */
export const JOB_CHOICES: Shape<JobChoices> = v.object({
  name: v.fallback(maybeText, null),
  start: v.fallback(v.nullable(v.picklist(['TODAY', 'DATA_DATE'])), null),
  exportChoices: v.pipe(
    v.optional(v.unknown(), {}),
    v.transform((set): ExportChoices => ({ ...DEFAULT_JOB_CHOICES.exportChoices, ...Object(set) })),
  ),
});

const ofAKind = <Value>(): Shape<Value> => v.custom<Value>((value) => v.is(v.object({ kind: text }), value));

/** A tick of format 2 had only a key and a name. It gets the rest when it is taken over. */
const TICK = v.object({
  ...{ key: text, name: text, isIn: v.boolean() },
  ...{ fileId: v.nullish(text, null), id: v.optional(text, ''), place: v.optional(text, '') },
});

export const TRADES: Shape<TradeChoices> = v.object({
  choices: v.array(ofAKind<TradeChoice>()),
  edits: v.array(
    v.object({
      trade: v.custom<TradeId>((id) => v.is(text, id)),
      ...v.entriesFromList(['addedWords', 'removedWords'], v.array(text)),
      ticks: v.array(TICK),
    }),
  ),
  whoSource: v.nullish(ofAKind<WhoSource>(), null),
});

const PROJECT: Shape<FollowedProject> = v.object({
  id: text,
  idInFile: v.record(text, maybeText),
  lastSeen: v.object({ id: text, name: text }),
  trades: TRADES,
  calendarName: text,
  calendarPaths: v.array(text),
  inheritance: v.optional(v.object({ fileId: text, listPath: maybeText })),
});

const JOB: Shape<Job> = v.object({
  id: text,
  files: v.pipe(v.array(FILE), v.nonEmpty()),
  saidNewest: v.array(v.object({ fileId: text, olderIds: v.array(text) })),
  choices: JOB_CHOICES,
  projects: v.array(PROJECT),
  weekCounts: v.fallback(
    v.nullable(
      v.object({ basis: v.number(), counts: v.object({ lastOpenDay: v.number(), steps: longList<never>() }) }),
    ),
    null,
  ),
  isSample: v.boolean(),
  isUnfiled: v.boolean(),
});

export interface StoredLibrary {
  library: Library;
  /** It is false where damage has cost it a job or a file. */
  isWhole: boolean;
}

/** One damaged entry must not cost the others. */
export function soundAmong<Value>(shape: Shape<Value>, entries: unknown[]): Value[] {
  return entries
    .map((entry) => v.safeParse(shape, entry))
    .flatMap(({ success, output }) => (success ? [output as Value] : []));
}

/** Gives the sound part of an index in today's format. */
export function soundLibrary(value: unknown): StoredLibrary {
  if (!Array.isArray(value)) return { library: [], isWhole: false };
  const library = soundAmong(JOB, value);
  return { library, isWhole: library.length === value.length };
}

export const UNKNOWN_FACTS: ProjectFacts = {
  ...{ id: '', name: '', dataDate: null, savedAt: null, finishDate: null, statusDay: null, mayBeIncomplete: false },
  ...{ percentComplete: 0, activityCount: 0, finishedCount: 0, subprojectCount: 0, digest: 0 },
};

/** Describes a copy of which little is known. Its facts are filled in when it is next read. */
export function unreadFile(
  copy: StagedCopy & Pick<RecentFile, 'format'>,
  known: Partial<ProjectFacts> = {},
): RecentFile {
  const unknown = { lastOpenedAt: 0, arrival: 0, contentHash: '', encoding: null, lastProjectId: null };
  return { ...unknown, ...copy, facts: { ...UNKNOWN_FACTS, ...known }, summaryPath: null, failsToRead: false };
}
