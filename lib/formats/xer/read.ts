import type { ByteSource } from '../../io/byte-source';
import type { Pacer } from '../../io/pacer';
import { unreadable } from '../../io/read-error';
import { chooseDecoder } from '../../io/text/choose-code-page';
import { CODE_PAGES } from '../../io/text/code-pages';
import { readLines, type LinesRead } from '../../io/text/lines';
import { assembleProjects } from '../../p6/assemble';
import type { P6Records } from '../../p6/records';
import type { Reader } from '../reader';
import type { DateOrder } from './dates';
import { decodeRecords } from './decode-records';
import { RowScanner } from './rows';
import { XerTables } from './tables';
import { Values } from './values';

interface Scan extends LinesRead {
  records: P6Records;
  values: Values;
  hasEnded: boolean;
}

const SCAN_SHARE = 0.85;
/** P6 names no code page. Our own exports do, in a cell of the header. */
const CHARSET_CELL = /^ERMHDR[^\r\n]*\tcharset=([\w-]+)/m;
const HEADER_BYTES = 1024;

export const readXer: Reader = async (source, context) => {
  const { pacer, warnings } = context;
  pacer.stage(0, SCAN_SHARE);
  let scan = await scanFile(source, 'dayFirst', pacer);
  // P6 writes the year first. Only a respelled file can call for another order, and so for a second reading.
  const order = scan.values.dates.evidentOrder;
  if (order !== null && order !== scan.values.dates.order) scan = await scanFile(source, order, pacer);
  const { records, values, marked, hasEnded } = scan;
  if (order === null || values.dates.isMostlyUnread) throw unreadable('ambiguousDates');
  warnings.unreadableValues += values.unreadableCount;
  warnings.unreadableRows += records.unreadableRows;
  warnings.mayBeIncomplete = !hasEnded;

  pacer.stage(SCAN_SHARE, 1);
  const activityNames = (): string[][] => records.projects.map(({ activities }) => activities.map(({ name }) => name));
  const text = { sample: values.names, marked, declared: await declaredCodePage(source), activityNames };
  await decodeRecords(records, values.oddNames, await chooseDecoder(text, context), pacer);
  return assembleProjects(records, pacer);
};

async function declaredCodePage(source: ByteSource): Promise<string | undefined> {
  const label = CHARSET_CELL.exec(await source.readBinary(0, HEADER_BYTES))?.[1];
  return CODE_PAGES.find((page) => page === label);
}

async function scanFile(source: ByteSource, order: DateOrder, pacer: Pacer): Promise<Scan> {
  const values = new Values(order);
  const tables = new XerTables(values);
  const rows = new RowScanner(tables.readers, tables.lose);
  const lines = await readLines(source, pacer, rows.line, rows.plainRows);
  if (!rows.hasEnded && !lines.endsWithLineEnd) throw unreadable(rows.hasTables ? 'cutShort' : 'unknownKind');
  rows.flush();
  return { ...lines, records: tables.finish(), values, hasEnded: rows.hasEnded };
}
