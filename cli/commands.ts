import { EXPORTS, prepareExport, type ExportKind, type ExportOutput, type ExportRequest } from '@/lib/export/catalogue';
import { handoutOf } from '@/lib/export/handout';
import { refusalText } from '@/lib/export/refusal';
import { Pacer } from '@/lib/io/pacer';
import { isFiltering } from '@/lib/queries/filter';
import { hasPassedWeekOne, lookAheadOf, type LookAhead } from '@/lib/queries/look-ahead';
import { causeOfNoWork, nearestWork } from '@/lib/queries/nearest-work';
import { noWorkText } from '@/lib/wording/look-ahead';

import type { Options } from './arguments';
import { withCalendar } from './calendar';
import { Failure, usageFailure } from './failure';
import { lookAheadJson } from './look-ahead-json';
import { refuseToOverwrite, writeWhole } from './output-file';
import { createPdfPrinter, type PdfPrinter } from './pdf-printer';
import { requestOf } from './request';
import type { Terminal } from './terminal';

const KINDS = new Map(
  (Object.keys(EXPORTS) as ExportKind[]).map((kind) => [kind.toLowerCase().replace('_', '-'), kind]),
);

/** Options that would do nothing elsewhere, and where each belongs. */
const ONLY_FOR = { json: 'lookahead', by: 'la-pdf', 'write-in': 'la-pdf', card: 'la-card' };

function refuseStrayOptions(target: string, options: Options): void {
  for (const [option, home] of Object.entries(ONLY_FOR)) {
    if (option in options && target !== home) throw usageFailure(`--${option} is for ${home} only.`);
  }
}

export async function printLookAhead(operands: string[], options: Options, terminal: Terminal): Promise<void> {
  if (operands.length !== 1) throw usageFailure('lookahead takes one FILE.');
  if (options.out !== undefined) throw usageFailure('lookahead takes no --out. Use export la-text.');
  refuseStrayOptions('lookahead', options);
  const request = await requestOf(operands[0], options, terminal);
  if (options.json) return terminal.print(`${lookAheadJson(request)}\n`);

  // Standard output holds one activity per line and nothing else, for scripts.
  const { heading, lines } = (await outputOf('LA_TEXT', request, terminal)) as ExportOutput & { type: 'text' };
  terminal.warn(heading);
  if (lines.length > 0) await terminal.print(`${lines.join('\n')}\n`);
  warnOfUnlisted(request, terminal);
}

export async function writeExport(operands: string[], options: Options, terminal: Terminal): Promise<void> {
  const [kindName, file] = operands;
  const kind = KINDS.get(kindName);
  const { out, since } = options;
  if (operands.length !== 2) throw usageFailure('export takes a KIND and one FILE.');
  if (!kind) throw usageFailure(`Unknown kind "${kindName}". Use one of: ${[...KINDS.keys()].join(', ')}.`);
  if (!out) throw usageFailure('export needs --out PATH.');
  refuseStrayOptions(kindName, options);
  if (kind === 'LA_ICS' && since !== undefined && options.job === undefined) {
    throw usageFailure(
      'la-ics with --since needs --job NAME, the same for every update. The command stores nothing, so only that name lets a calendar know the events of the last update and correct them.',
    );
  }
  for (const input of since === undefined ? [file] : [file, since]) refuseToOverwrite(input, out);
  const { source, extension } = EXPORTS[kind];
  const isNamedPdf = /\.pdf$/i.test(out);
  if (isNamedPdf && extension !== 'pdf') throw usageFailure(`${kindName} is not a PDF. Give --out another ending.`);
  const printer = isNamedPdf ? createPdfPrinter() : null;

  let request = await requestOf(file, options, terminal);
  if (kind === 'LA_ICS') request = await withCalendar(request, options.job);
  if (source === 'lookAhead') warnOfUnlisted(request, terminal);
  if (source === 'schedule') {
    if (isFiltering(request.filter))
      terminal.warn(`Filters do not apply to ${kindName}, which holds the whole project.`);
    terminal.warn(request.wording.t('export.neverCarried'));
  }
  writeWhole(out, await contentOf(await outputOf(kind, request, terminal), printer));
  if (extension === 'png' && /\.png$/i.test(out)) terminal.warn(`${out} holds SVG.`);
}

function warnOfUnlisted(request: ExportRequest, terminal: Terminal): void {
  const { project, today, wording } = request;
  if (hasPassedWeekOne(project, request)) {
    terminal.warn(`${wording.t('lookAhead.todayIs', { date: wording.date(today, 'withWeekday') })} (--start today)`);
  }
  const lookAhead = lookAheadOf(project, request);
  const { work, leftOut } = handoutOf(request, lookAhead);
  if (work.length === 0) warnOfNoWork(lookAhead, request, terminal);
  leftOut.forEach((count) => terminal.warn(`${count} (--overdue)`));
}

/** Says where the nearest work is, as the app does. */
function warnOfNoWork(lookAhead: LookAhead, request: ExportRequest, terminal: Terminal): void {
  const { project, wording } = request;
  terminal.warn(noWorkText(wording, causeOfNoWork(project, lookAhead, request)));
  for (const { kind, day, shiftWeeks } of nearestWork(project, request)) {
    terminal.warn(
      `${wording.t(`lookAhead.jump.${kind}`, { date: wording.date(day, 'full') })} (--shift ${shiftWeeks})`,
    );
  }
}

async function outputOf(kind: ExportKind, request: ExportRequest, terminal: Terminal): Promise<ExportOutput> {
  try {
    const { warnings, render, cardCount } = await prepareExport(kind, request, new Pacer({ sliceMs: Infinity }));
    const { cardNumber = 1 } = request;
    if (cardCount && cardNumber > cardCount)
      throw new Failure(`There is no card ${cardNumber}. The last is ${cardCount}.`);
    if (cardCount) terminal.warn(`Card ${cardNumber} of ${cardCount}`);
    warnings.forEach((warning) => terminal.warn(warning));
    return await render();
  } catch (error) {
    const refusal = refusalText(error, request.wording);
    throw refusal === null ? error : new Failure(refusal);
  }
}

async function contentOf(output: ExportOutput, printer: PdfPrinter | null): Promise<Uint8Array | string> {
  switch (output.type) {
    case 'file':
      return Buffer.concat(output.chunks);
    case 'text':
      return `${output.text}\n`;
    case 'print':
      return printer ? printer(output.html) : output.html;
    case 'image':
      return (await import('@/lib/export/page/svg')).svgOf(output.page);
  }
}
