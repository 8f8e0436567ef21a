import type { Project } from '../model/schedule';

/** What a format can fail to hold, the gravest first. Each has a message under `export.loss` that says what it counts. */
export const LOSS_KINDS = [
  'subprojects',
  'inactiveTasks',
  'dates',
  'undatedProgress',
  'links',
  'milestones',
  'pauses',
  'baselines',
  'activityKinds',
  'activityCalendars',
  'dayLength',
  'elapsedDurations',
  'elapsedLags',
  'lags',
  'remainingDurations',
  'percentages',
  'calendarDays',
  'workingHours',
  'assignments',
  'resourceGroups',
  'codeTypes',
  'codeParents',
  'characters',
  'shortenedTexts',
  'changedTexts',
  'emptyBranches',
  'rowOrder',
  'uniqueIds',
] as const;

export type LossKind = (typeof LOSS_KINDS)[number];

/** What a message says beside the count. */
type LossDetails = Record<string, string | number>;

export interface Loss {
  kind: LossKind;
  count: number;
  details?: LossDetails;
}

/** Gathers what one export changes or leaves out. The user hears of each before the file is written. */
export class LossReport {
  private readonly losses = new Map<LossKind, Loss>();

  /** Starts with what the file holds beside the project's own rows, since an export holds those alone. */
  constructor({ externalLinks, subprojectFiles, inactiveCount }: Project) {
    this.add('inactiveTasks', inactiveCount);
    this.add('links', externalLinks.length);
    this.add('subprojects', subprojectFiles.length);
  }

  add(kind: LossKind, count = 1, details?: LossDetails): void {
    if (count <= 0) return;
    const loss = this.losses.get(kind);
    if (loss) loss.count += count;
    else this.losses.set(kind, details ? { kind, count, details } : { kind, count });
  }

  list(): Loss[] {
    return LOSS_KINDS.flatMap((kind) => this.losses.get(kind) ?? []);
  }
}
