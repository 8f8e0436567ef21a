import { CodePageWriter } from '../../io/text/encode';
import { isoDay } from '../../model/wall-time';
import type { Loss, Writer } from '../writer';
import { TableWriter } from './table-writer';
import { TextFitter } from './text-fitter';
import { planOf } from './write-plan';
import { CURRENCY, writeSetup } from './write-setup';
import { writeAssignments, writeCodesAndNotes, writeLinks, writeTaskCodes, writeTasks } from './write-tasks';

/** P6 refuses a file that is newer than itself. */
const VERSION = '8.2';
/** In the order in which P6 writes its tables. */
const PARTS = [writeSetup, writeTasks, writeCodesAndNotes, writeLinks, writeAssignments, writeTaskCodes];
const TABLES_SHARE = 0.75;

export const writeXer: Writer = async (project, { pacer, today }) => {
  pacer.stage(0, TABLES_SHARE);
  const plan = await planOf(project, today, pacer);
  const lines = new CodePageWriter();
  const header = ['ERMHDR', VERSION, isoDay(today), 'Project', 'admin', 'admin', 'dbxDatabaseNoName'];
  lines.line([...header, 'Project Management', CURRENCY].join('\t'));
  const tables = new TableWriter(lines, pacer);
  const text = new TextFitter();
  for (const [index, writePart] of PARTS.entries()) {
    await writePart(plan, tables, text);
    await pacer.step((index + 1) / PARTS.length);
  }
  lines.line('%E');

  pacer.stage(TABLES_SHARE, 1);
  const { chunks, encoding, lostCharacters } = await lines.encode(pacer);
  const losses: Loss[] = [
    { kind: 'characters', count: lostCharacters, encoding },
    { kind: 'shortenedTexts', count: text.shortenedCount },
    { kind: 'links', count: plan.lostLinks },
  ];
  return { chunks, losses: losses.filter(({ count }) => count > 0) };
};
