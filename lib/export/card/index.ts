import type { Activity } from '../../model/schedule';
import { lookAheadOf } from '../../queries/look-ahead';
import { joinParts } from '../../wording/plain-text';
import { spanText } from '../../wording/spans';
import type { Exporter, ExportRequest } from '../exporter';
import { createEntryWriter, handoutOf, type Handout } from '../handout';
import { Canvas } from '../page/canvas';
import type { Page } from '../page/page';
import { footOf, headOf } from './frame';
import { CARD_WIDTH, drawPieces, heightOfPieces, MARGIN, panelOf, type Piece } from './piece';
import { bandOf, remarkOf, rowOf, type Block } from './rows';

const MOST_ROWS = 20;
/** Overdue and moved-out work each keep this many rows, however full the weeks are. */
const ROWS_KEPT = 3;
/** Portrait even when it is nearly empty. Chat apps shrink a picture by its long side, so very tall rows are fewer. */
const HEIGHT = { least: 400, most: 2000 };
const BAR_HEIGHT = 13;

/** A picture for a chat, which reads without zooming. */
export const exportCard: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const handout = handoutOf(lookAheadOf(request.project, request), request.wording);
    await pacer.step(0.3);
    const entryOf = createEntryWriter(request, handout.span);
    const blocks = blocksOf(handout, request);
    const head = headOf(request, handout);
    for (let rowCount = MOST_ROWS; ; rowCount--) {
      const shown = shareRows(blocks, rowCount);
      const rows: Piece[] = [];
      for (const [index, block] of blocks.entries()) {
        rows.push(bandOf(block, shown[index].length > 0, request));
        await pacer.each(shown[index], (activity) => rows.push(rowOf(entryOf(activity), block, request, handout.span)));
        const remark = remarkText(block, shown[index].length, request);
        if (remark !== '') rows.push(remarkOf(remark));
      }
      const more = handout.count - new Set(shown.flat()).size;
      const pieces = [head, panelOf(rows), footOf(request, handout, more)];
      const height = heightOfPieces(pieces) + 2 * MARGIN;
      if (height <= HEIGHT.most || rowCount === 1) return { type: 'image', page: draw(pieces, height, request) };
    }
  },
});

/** As on screen, work stands in every week that it overlaps. On a full card it stands only in the first. */
function blocksOf({ span, overdue, weeks, movedOut }: Handout, { wording, onlyDay }: ExportRequest): Block[] {
  const { t } = wording;
  const rowCount = weeks.reduce((sum, week) => sum + week.activities.length, overdue.length + movedOut.length);
  const seen = new Set<Activity>();
  const weekBlocks = weeks.map(({ firstDay, activities }, index): Block => {
    const own = rowCount <= MOST_ROWS ? activities : activities.filter((activity) => !seen.has(activity));
    own.forEach((activity) => seen.add(activity));
    return {
      kind: 'week',
      title: t('lookAhead.week', { number: index + 1 }),
      dates: spanText(wording, firstDay, firstDay + 6, span),
      monday: firstDay,
      activities: own,
      carriedOver: activities.length - own.length,
    };
  });
  const aside = (kind: 'overdue' | 'movedOut', activities: Activity[]): Block[] =>
    activities.length === 0
      ? []
      : [{ kind, title: t(`lookAhead.${kind}`), dates: '', monday: span.first, activities, carriedOver: 0 }];
  const finishedLast = [false, true].flatMap((isDone) => movedOut.filter(({ isComplete }) => isComplete === isDone));
  const isWanted = ({ monday }: Block): boolean => onlyDay === null || (onlyDay >= monday && onlyDay < monday + 7);
  return [...aside('overdue', overdue), ...weekBlocks.filter(isWanted), ...aside('movedOut', finishedLast)];
}

/** The rows that each block shows. The weeks' open work is served first, the nearest week before the others. */
function shareRows(blocks: Block[], rowCount: number): Activity[][] {
  let left = rowCount;
  const counts = blocks.map(() => 0);
  const serve = (wantedOf: (block: Block) => number): void =>
    blocks.forEach((block, index) => {
      const added = Math.max(0, Math.min(Math.min(wantedOf(block), block.activities.length) - counts[index], left));
      counts[index] += added;
      left -= added;
    });
  const openCountOf = ({ activities }: Block): number => activities.filter(({ isComplete }) => !isComplete).length;
  serve(({ kind }) => (kind === 'week' ? 0 : Math.min(ROWS_KEPT, Math.floor(rowCount / 4))));
  serve((block) => (block.kind === 'week' ? openCountOf(block) : 0));
  serve(openCountOf);
  serve(() => Infinity);
  return blocks.map(({ activities }, index) => activities.slice(0, counts[index]));
}

/** What a block holds beyond its rows. */
function remarkText({ activities, carriedOver }: Block, shownCount: number, { wording }: ExportRequest): string {
  const { t } = wording;
  if (activities.length + carriedOver === 0) return t('lookAhead.emptyWeek');
  const cut = activities.length - shownCount;
  const parts = [
    cut > 0 ? t('page.card.notShown', { number: wording.number(cut) }) : '',
    carriedOver > 0 ? t('page.card.carriedOver', { number: wording.number(carriedOver) }) : '',
  ];
  return joinParts(parts, wording.isRightToLeft);
}

function draw(pieces: Piece[], height: number, { inks, wording }: ExportRequest): Page {
  const size = { width: CARD_WIDTH, height: Math.max(HEIGHT.least, 2 * Math.ceil(height / 2)) };
  const canvas = new Canvas(size, inks, wording.isRightToLeft, BAR_HEIGHT);
  drawPieces(canvas, pieces, MARGIN);
  return canvas.finish();
}
