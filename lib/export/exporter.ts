import type { Inks } from '../drawing/bar-paths';
import type { Pacer } from '../io/pacer';
import type { JobEventKeys } from '../jobs/event-keys';
import type { Project } from '../model/schedule';
import type { Day } from '../model/wall-time';
import type { WhoSource } from '../queries/choices';
import type { LookAheadOptions } from '../queries/look-ahead';
import type { Folds } from '../queries/outline';
import type { Wording } from '../wording/wording';
import type { Page, Size } from './page/page';
import type { PrintLimit } from './page/print-limit';

/** What the screen shows. An export asks the same queries with it, and so lists the same activities. */
export interface ExportRequest extends LookAheadOptions {
  project: Project;
  /** Of the source file. */
  fileName: string;
  folds: Folds;
  today: Day;
  /** Milliseconds since 1970, to stamp calendar events and workbooks. */
  now: number;
  wording: Wording;
  /** Where the export is in the crew's language, the user still gets the warnings in their own. */
  warningWording?: Wording;
  inks: Inks;
  /** What the calendar's UIDs come from. */
  eventKeys: JobEventKeys;
  /** The look-ahead PDF gets a section for each trade, resource, group or value of a code type. */
  sectionsBy?: WhoSource;
  /** The look-ahead PDF gets blank columns, for the meeting and the planner. */
  hasWriteIn?: boolean;
  /** Where the printer takes less than fits in memory. */
  printLimit?: PrintLimit;
}

/** For the platform's printer. */
export interface PrintJob {
  html: string;
  /** The sheet, in points. */
  page: Size;
  pageCount: number;
}

export type ExportOutput =
  | { type: 'file'; chunks: Uint8Array[] }
  /** `text` is the whole message. Its heading and its line for each activity follow. */
  | { type: 'text'; text: string; heading: string; lines: string[] }
  | ({ type: 'print' } & PrintJob)
  | { type: 'image'; page: Page };

export interface ExportDraft {
  /** Worded, for the user to accept before `render`. */
  warnings: string[];
  render(): Promise<ExportOutput>;
}

export type Exporter = (request: ExportRequest, pacer: Pacer) => Promise<ExportDraft>;
