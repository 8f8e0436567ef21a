import type { Inks } from '../drawing/bar-paths';
import type { Pacer } from '../io/pacer';
import type { JobCalendar, RecordedEvent } from '../library/calendar';
import type { Project } from '../model/schedule';
import type { LookAheadOptions } from '../queries/look-ahead';
import type { Folds } from '../queries/outline';
import type { WhoSource } from '../trades/choices';
import type { Wording } from '../wording/wording';
import type { Page, Size } from './page/page';
import type { PrintLimit } from './page/print-limit';

/** An export asks the same queries with this as the screen did, and so lists the same activities. */
export interface ExportRequest extends LookAheadOptions {
  project: Project;
  /** It is the user's name for the job where `hasOwnName` says so, or else the project's, or else the file's. */
  jobName: string;
  hasOwnName: boolean;
  fileId: string;
  fileName: string;
  folds: Folds;
  /** It stamps calendar events and workbooks, in milliseconds since 1970. */
  now: number;
  wording: Wording;
  /** Where the export is in the crew's language, the user still gets the warnings in their own. */
  warningWording?: Wording;
  inks: Inks;
  calendar: JobCalendar;
  /** Crew cards count from 1. */
  cardNumber?: number;
  /** The look-ahead PDF gets a section for each trade, resource, group or value of a code type. */
  sectionsBy?: WhoSource;
  /** The look-ahead PDF gets blank columns, for the meeting and the planner. */
  hasWriteIn?: boolean;
  /** Some printers take less than fits in memory. */
  printLimit?: PrintLimit;
}

export interface PrintJob {
  html: string;
  /** The sheet is measured in points. */
  page: Size;
  pageCount: number;
}

export type ExportOutput =
  /** A calendar also gives the events that its job is to record. */
  | { type: 'file'; chunks: Uint8Array[]; events?: RecordedEvent[] }
  /** `text` is the whole message. Its heading and its line for each activity follow. */
  | { type: 'text'; text: string; heading: string; lines: string[] }
  | ({ type: 'print' } & PrintJob)
  | { type: 'image'; page: Page };

export interface ExportDraft {
  /** The user must accept these before `render`. */
  warnings: string[];
  /** It tells the file from another export of the same weeks and type. */
  subtitle?: string;
  cardCount?: number;
  render(): Promise<ExportOutput>;
}

export type Exporter = (request: ExportRequest, pacer: Pacer) => Promise<ExportDraft>;
