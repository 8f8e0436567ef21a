import { isoDay } from '../../model/wall-time';
import { CodePageWriter } from '../../writing/code-page-writer';
import { LossReport } from '../../writing/losses';
import type { Writer } from '../writer';
import { TableWriter } from './table-writer';
import { planOf } from './write-plan';
import { CURRENCY, writeSetup } from './write-setup';
import { writeAssignments, writeCodesAndNotes, writeLinks, writeTaskCodes, writeTasks } from './write-tasks';

/** P6 refuses a file that is newer than itself. */
const VERSION = '8.2';
/** The parts stand in the order in which P6 writes its tables. */
const PARTS = [writeSetup, writeTasks, writeCodesAndNotes, writeLinks, writeAssignments, writeTaskCodes];
const TABLES_SHARE = 0.75;

export const writeXer: Writer = async (project, { pacer, today }) => {
  const losses = new LossReport(project);
  pacer.stage(0, TABLES_SHARE);
  const plan = await planOf(project, today, losses, pacer);
  const lines = new CodePageWriter();
  const tables = new TableWriter(lines, pacer);
  for (const [index, writePart] of PARTS.entries()) {
    await writePart(plan, tables, pacer);
    await pacer.step((index + 1) / PARTS.length);
  }
  lines.line('%E');

  pacer.stage(TABLES_SHARE, 1);
  // The code page goes where P6 names the database that the file came from.
  const headerOf = (label: string): string[] => {
    const origin = ['admin', 'admin', `charset=${label}`, 'Project Management'];
    return [['ERMHDR', VERSION, isoDay(today), 'Project', ...origin, CURRENCY].join('\t')];
  };
  const chunks = await lines.encode(headerOf, losses, pacer);
  return { chunks, losses: losses.list() };
};
