import type { Inks } from '../drawing/bar-paths';
import type { Pacer } from '../io/pacer';
import type { Project } from '../model/schedule';
import type { Day } from '../model/wall-time';
import type { LookAheadOptions } from '../queries/look-ahead';
import type { Folds } from '../queries/outline';
import type { Wording } from '../wording/wording';
import type { Page, Size } from './page/page';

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
  inks: Inks;
}

export type ExportOutput =
  | { type: 'file'; chunks: Uint8Array[] }
  | { type: 'text'; text: string }
  /** For the platform's printer. `page` is the sheet, in points. */
  | { type: 'print'; html: string; page: Size }
  | { type: 'image'; page: Page };

export interface ExportDraft {
  /** Worded, for the user to accept before `render`. */
  warnings: string[];
  render(): Promise<ExportOutput>;
}

export type Exporter = (request: ExportRequest, pacer: Pacer) => Promise<ExportDraft>;
