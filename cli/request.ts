import { PRINT_PALETTE } from '@/constants/palettes';
import type { ExportRequest } from '@/lib/export/catalogue';
import { NO_CALENDAR } from '@/lib/library/calendar';
import type { Verdict } from '@/lib/library/recognition';
import { dayOf, localDayOf, parseWallTime, type Day } from '@/lib/model/wall-time';
import { NO_FILTER } from '@/lib/queries/filter';
import { DEFAULT_VIEW } from '@/lib/queries/look-ahead';
import { ALL_EXPANDED } from '@/lib/queries/outline';
import { referenceDayOf, startModeOf, type StartMode } from '@/lib/queries/reference-day';
import { findLanguage, LANGUAGES } from '@/lib/wording/languages';
import { lossNotices } from '@/lib/wording/loss-notices';
import { oneLine } from '@/lib/wording/plain-text';
import { createWording, type Wording } from '@/lib/wording/wording';

import { encodingOf, type Options } from './arguments';
import { Failure, usageFailure } from './failure';
import { chooseProject, openOneOfTwo, openSchedule } from './open-project';
import { compareSince } from './since';
import type { Terminal } from './terminal';
import { tradeChoicesOf, whoSourceNamed } from './trade-names';

export interface CommandRequest extends ExportRequest {
  /** With `--since`, it says whether the two files are of one job. */
  sameJob?: Verdict;
}

/** A shift may reach a century either way. */
const MAX_SHIFT_WEEKS = 5200;

/** Gives what the app's screens would hold after these choices. Every option is checked before the file is read. */
export async function requestOf(file: string, options: Options, terminal: Terminal): Promise<CommandRequest> {
  const now = new Date();
  const wording = await wordingOf(options.language ?? 'en');
  const today = options.today === undefined ? localDayOf(now) : todayOf(options.today);
  const startMode = options.start === undefined ? null : startNamed(options.start);
  const shiftWeeks = wholeNumberOf('shift', options.shift ?? '0', -MAX_SHIFT_WEEKS, MAX_SHIFT_WEEKS);
  const projectNumber = options.project === undefined ? null : wholeNumberOf('project', options.project, 1);
  const cardNumber = wholeNumberOf('card', options.card ?? '1', 1);
  if (options.changed && options.since === undefined) throw usageFailure('--changed needs --since FILE.');

  const reading = { encoding: encodingOf(options), locale: options.language };
  const open = options.since === undefined ? openSchedule : openOneOfTwo;
  const schedule = await open(file, { ...reading, entry: options.entry }, wording);
  const project = chooseProject(schedule.projects, projectNumber, wording);
  if (startMode === 'DATA_DATE' && project.dataDate === null) throw new Failure(wording.t('reference.noDataDate'));
  lossNotices(wording, schedule.warnings, project).forEach((notice) => terminal.warn(notice));
  const trades = tradeChoicesOf(project, options, wording.language);

  const earlier =
    options.since === undefined ? null : await open(options.since, { ...reading, isEarlier: true }, wording);
  // Work that the earlier file lacks shows as new.
  if (earlier) {
    for (const notice of lossNotices(wording, earlier.warnings, earlier.projects[0]))
      terminal.warn(`${earlier.fileId}: ${notice}`);
  }

  const { late = false, critical = false, milestones = false, changed = false, query = '' } = options;
  const chips = { lateOnly: late, criticalOnly: critical, milestonesOnly: milestones, changedOnly: changed };
  return {
    ...DEFAULT_VIEW,
    ...(earlier && (await compareSince(earlier, schedule, project, terminal))),
    project,
    jobName: oneLine(project.name) || oneLine(schedule.fileId),
    hasOwnName: false,
    fileId: file,
    fileName: schedule.fileId,
    calendar: NO_CALENDAR,
    cardNumber,
    filter: { ...NO_FILTER, ...trades, ...chips, query },
    referenceDay: referenceDayOf(project, startModeOf(project, today, startMode), today),
    shiftWeeks,
    isOverdueOpen: late || options.overdue === true,
    sectionsBy: options.by === undefined ? undefined : whoSourceNamed(project, options.by),
    hasWriteIn: options['write-in'],
    folds: ALL_EXPANDED,
    today,
    now: now.getTime(),
    wording,
    inks: PRINT_PALETTE,
  };
}

async function wordingOf(tag: string): Promise<Wording> {
  const language = findLanguage(tag);
  if (!language) throw usageFailure(`Unknown --language "${tag}". Use one of: ${LANGUAGES.join(', ')}.`);
  // All the languages together would take longer to load than a small schedule does.
  const messages = (await import(`../data/locales/${language}.json`)) as { default: object };
  return createWording(language, messages.default, tag);
}

function todayOf(text: string): Day {
  const time = /^\d{4}-\d\d-\d\d$/.test(text) ? parseWallTime(text) : null;
  if (time === null) throw usageFailure(`--today takes a date as YYYY-MM-DD, not "${text}".`);
  return dayOf(time);
}

function startNamed(text: string): StartMode {
  if (text === 'today') return 'TODAY';
  if (text === 'data-date') return 'DATA_DATE';
  throw usageFailure(`--start takes today or data-date, not "${text}".`);
}

function wholeNumberOf(option: string, text: string, least: number, most = Infinity): number {
  const value = /^[+-]?\d+$/.test(text) ? Number(text) : NaN;
  if (value >= least && value <= most) return value;
  const range = most === Infinity ? `from ${least}` : `from ${least} to ${most}`;
  throw usageFailure(`--${option} takes a whole number ${range}, not "${text}".`);
}
