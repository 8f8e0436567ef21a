import { outlookOf, slippageOf, type Slippage } from '@/lib/changes/slippage';
import { Pacer } from '@/lib/io/pacer';
import { dayOf, isoDay } from '@/lib/model/wall-time';
import { changePartsOf } from '@/lib/wording/change-parts';
import { outlookLines } from '@/lib/wording/changes';
import { joinParts } from '@/lib/wording/plain-text';

import { refuseOtherOptions, type Options } from './arguments';
import { usageFailure } from './failure';
import { changeJson } from './look-ahead-json';
import { requestOf, type CommandRequest } from './request';
import type { Terminal } from './terminal';

/** Prints what Overview and What changed say. */
export async function printChanges(operands: string[], options: Options, terminal: Terminal): Promise<void> {
  if (operands.length !== 1 || options.since === undefined)
    throw usageFailure('changes takes one FILE, and --since FILE.');
  refuseOtherOptions('changes', options, ['since', 'json', 'project', 'entry', 'encoding', 'language', 'today']);
  const request = await requestOf(operands[0], options, terminal);
  const slippage = await slippageOf(request.project, request.comparison!, new Pacer({ sliceMs: Infinity }));
  await terminal.print(`${options.json ? changesJson(request, slippage) : changesText(request, slippage)}\n`);
}

function changesText(request: CommandRequest, slippage: Slippage): string {
  const { project, wording } = request;
  const { parts, rowOf } = changePartsOf(project, slippage, request, wording);
  const lines = parts.flatMap(({ title, count, groups }) => [
    '',
    `${title} · ${wording.number(count)}`,
    ...groups.flatMap(({ heading, activities }) => [
      ...(heading === '' ? [] : [`  ${heading}`]),
      ...activities.map((activity) => {
        const { name, place, dates, change, was } = rowOf(activity);
        return (heading === '' ? '  ' : '    ') + joinParts([name, place, dates, change, was], wording.isRightToLeft);
      }),
    ]),
  ]);
  const outlook = outlookLines(wording, project, slippage).map(({ text }) => text);
  return outlook.concat(parts.length > 0 ? lines : wording.t('changes.none')).join('\n');
}

function changesJson({ project, comparison, sameJob }: CommandRequest, { finishDays, due, heads }: Slippage): string {
  const { last, tightest } = outlookOf(project);
  return JSON.stringify({
    sameJob,
    finish: last && { date: isoDay(dayOf(project.finishDate!)), name: last.name, days: finishDays },
    worstFloatDays: tightest?.totalFloatDays ?? null,
    due: due?.count ?? null,
    finishedOfDue: due && due.count - due.unfinished.length,
    heads: heads.map(({ activity, followers }) => ({ id: activity.id, followers: followers.map(({ id }) => id) })),
    rows: project.activities.concat(comparison!.removed).flatMap((activity) => {
      const { id, code, name } = activity;
      const change = comparison!.changeOf(activity);
      return change ? { id, code, name, change: changeJson(change) } : [];
    }),
  });
}
