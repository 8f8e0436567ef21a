import { EXPORTS, prepareExport, type ExportKind, type ExportRequest } from '@/lib/export/catalogue';
import { TooManyRowsError } from '@/lib/formats/writer';
import { Pacer } from '@/lib/io/pacer';
import { isFiltering } from '@/lib/queries/filter';
import { lookAheadOf } from '@/lib/queries/look-ahead';
import { nearestWork } from '@/lib/queries/nearest-work';

import type { Options } from './arguments';
import { Failure, usageFailure } from './failure';
import { refuseToOverwrite, writeWhole } from './output-file';
import { requestOf } from './request';
import type { Terminal } from './run';

const KINDS = new Map(
  (Object.keys(EXPORTS) as ExportKind[]).map((kind) => [kind.toLowerCase().replace('_', '-'), kind]),
);

export async function printLookAhead(operands: string[], options: Options, terminal: Terminal): Promise<void> {
  if (operands.length !== 1) throw usageFailure('lookahead takes one FILE.');
  if (options.out !== undefined) throw usageFailure('lookahead takes no --out. Use export la-text.');
  const request = await requestOf(operands[0], options, terminal);
  if (!warnIfEmpty(request, terminal)) await terminal.print(String(await contentOf('LA_TEXT', request, terminal)));
}

export async function writeExport(operands: string[], options: Options, terminal: Terminal): Promise<void> {
  const [kindName, file] = operands;
  const kind = KINDS.get(kindName);
  if (operands.length !== 2) throw usageFailure('export takes a KIND and one FILE.');
  if (!kind) throw usageFailure(`Unknown kind "${kindName}". Use one of: ${[...KINDS.keys()].join(', ')}.`);
  if (!options.out) throw usageFailure('export needs --out PATH.');
  refuseToOverwrite(file, options.out);

  const request = await requestOf(file, options, terminal);
  const { source, extension } = EXPORTS[kind];
  if (source === 'lookAhead') warnIfEmpty(request, terminal);
  if (source === 'schedule' && isFiltering(request.filter)) {
    terminal.warn(`Filters do not apply to ${kindName}, which holds the whole project.`);
  }
  writeWhole(options.out, await contentOf(kind, request, terminal));
  if (['pdf', 'png'].includes(extension) && options.out.toLowerCase().endsWith(`.${extension}`)) {
    terminal.warn(
      `${options.out} holds ${extension === 'pdf' ? 'HTML. Print it from a browser to get a PDF' : 'SVG'}.`,
    );
  }
}

/** Says where the nearest work is, as the app does. */
function warnIfEmpty(request: ExportRequest, terminal: Terminal): boolean {
  const { project, wording } = request;
  const { listed, overdue } = lookAheadOf(project, request);
  if (listed.length > 0) return false;
  terminal.warn(wording.t('lookAhead.empty'));
  if (overdue.length > 0) terminal.warn(`${wording.t('page.overdueHidden', { count: overdue.length })} (--late)`);
  for (const { kind, day, shiftWeeks } of nearestWork(project, request)) {
    terminal.warn(
      `${wording.t(`lookAhead.jump.${kind}`, { date: wording.date(day, 'full') })} (--shift ${shiftWeeks})`,
    );
  }
  return true;
}

async function contentOf(kind: ExportKind, request: ExportRequest, terminal: Terminal): Promise<Uint8Array | string> {
  const { wording } = request;
  const { warnings, render } = await prepareExport(kind, request, new Pacer({ sliceMs: Infinity })).catch((error) => {
    if (!(error instanceof TooManyRowsError)) throw error;
    throw new Failure(wording.t('export.tooManyRows', { limit: wording.number(error.limit) }));
  });
  warnings.forEach((warning) => terminal.warn(warning));
  const output = await render();
  switch (output.type) {
    case 'file':
      return Buffer.concat(output.chunks);
    case 'text':
      return `${output.text}\n`;
    case 'print':
      return output.html;
    case 'image':
      return (await import('@/lib/export/page/svg')).svgOf(output.page);
  }
}
