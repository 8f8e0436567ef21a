import { basename } from 'node:path';

import { PRINT_PALETTE } from '@/constants/palettes';
import { messagesOf } from '@/data/locales';
import type { ExportRequest } from '@/lib/export/catalogue';
import { oneLine } from '@/lib/wording/plain-text';
import { ReadError } from '@/lib/io/read-error';
import type { Project, Schedule } from '@/lib/model/schedule';
import { dayOf, localDayOf, parseWallTime, type Day } from '@/lib/model/wall-time';
import { NO_FILTER } from '@/lib/queries/filter';
import { DEFAULT_VIEW } from '@/lib/queries/look-ahead';
import { ALL_EXPANDED } from '@/lib/queries/outline';
import { defaultStartMode, referenceDayOf, type StartMode } from '@/lib/queries/reference-day';
import { findLanguage, LANGUAGES } from '@/lib/wording/languages';
import { createWording, type Wording } from '@/lib/wording/wording';

import { encodingOf, type Options } from './arguments';
import { Failure, usageFailure } from './failure';
import { readScheduleFile } from './file-source';
import type { Terminal } from './run';
import { tradeChoicesOf } from './trade-names';

/** A century either way. */
const MAX_SHIFT_WEEKS = 5200;

/** What the app's screens would hold after these choices. Every option is checked before the file is read. */
export async function requestOf(file: string, options: Options, terminal: Terminal): Promise<ExportRequest> {
  const now = new Date();
  const wording = wordingOf(options.language ?? 'en');
  const today = options.today === undefined ? localDayOf(now) : todayOf(options.today);
  const startMode = options.start === undefined ? null : startModeOf(options.start);
  const shiftWeeks = wholeNumberOf('shift', options.shift ?? '0', -MAX_SHIFT_WEEKS, MAX_SHIFT_WEEKS);
  const projectNumber = options.project === undefined ? null : wholeNumberOf('project', options.project, 1);

  const schedule = await read(file, encodingOf(options), wording);
  const project = chooseProject(schedule.projects, projectNumber, wording);
  if (startMode === 'DATA_DATE' && project.dataDate === null) throw new Failure(wording.t('reference.noDataDate'));
  const { mayBeIncomplete, unreadableValues } = schedule.warnings;
  if (mayBeIncomplete) terminal.warn(wording.t('overview.mayBeIncomplete'));
  if (unreadableValues > 0) terminal.warn(wording.t('overview.unreadableValues', { count: unreadableValues }));

  const { late = false, critical = false, milestones = false, query = '' } = options;
  const trades = tradeChoicesOf(project, options);
  return {
    ...DEFAULT_VIEW,
    project,
    fileName: basename(file),
    filter: { ...NO_FILTER, ...trades, lateOnly: late, criticalOnly: critical, milestonesOnly: milestones, query },
    referenceDay: referenceDayOf(project, startMode ?? defaultStartMode(project, today, 'TODAY'), today),
    shiftWeeks,
    isOverdueOpen: late,
    folds: ALL_EXPANDED,
    today,
    now: now.getTime(),
    wording,
    inks: PRINT_PALETTE,
  };
}

function wordingOf(tag: string): Wording {
  const language = findLanguage(tag);
  if (!language) throw usageFailure(`Unknown --language "${tag}". Use one of: ${LANGUAGES.join(', ')}.`);
  return createWording(language, messagesOf(language), tag);
}

function todayOf(text: string): Day {
  const time = /^\d{4}-\d\d-\d\d$/.test(text) ? parseWallTime(text) : null;
  if (time === null) throw usageFailure(`--today takes a date as YYYY-MM-DD, not "${text}".`);
  return dayOf(time);
}

function startModeOf(text: string): StartMode {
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

async function read(file: string, encoding: string | null, wording: Wording): Promise<Schedule> {
  try {
    return await readScheduleFile(file, encoding);
  } catch (error) {
    if (!(error instanceof ReadError)) throw error;
    const cause = error.reason === null ? '' : `\n${wording.t(`cause.${error.reason}`, { detail: error.detail })}`;
    throw new Failure(wording.t(`error.${error.code}`) + cause);
  }
}

function chooseProject(projects: Project[], number: number | null, wording: Wording): Project {
  if (number === null ? projects.length === 1 : number <= projects.length) return projects[(number ?? 1) - 1];
  const lines = projects.map(({ name, activities }, index) => {
    const count = wording.t('unit.activities', { count: activities.length });
    return `  ${index + 1}  ${oneLine(name) || wording.t('project.unnamed')} (${count})`;
  });
  const problem = number === null ? 'This file holds several projects.' : `This file has no project ${number}.`;
  throw new Failure([`${problem} Choose one with --project N:`, ...lines].join('\n'));
}
