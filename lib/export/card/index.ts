import type { Exporter, ExportRequest } from '../exporter';
import { handoutOf, rowWriterFor, type Handout, type Run } from '../handout';
import { Canvas } from '../page/canvas';
import type { Page } from '../page/page';
import { headOf, legendOf, noticesOf } from './frame';
import { CARD_WIDTH, drawPieces, heightOfPieces, MARGIN, panelOf, type Piece } from './piece';
import { bandOf, daysHeadOf, lineOf, rowOf } from './rows';

/** A card is portrait even when nearly empty. It has the shape of a phone's screen, unless its first rows need more. */
const HEIGHT = { least: 400, usual: 800, most: 1040 };
/** A trade's usual three weeks are this many rows, and should be one picture. */
const ROWS_KEPT_TOGETHER = 7;
const BAR_HEIGHT = 11;

/** Makes as many pictures for a chat as the site work needs. Each reads without zooming. */
export const exportCard: Exporter = async (request, pacer) => {
  const { cardNumber = 1, wording } = request;
  const handout = handoutOf(request);
  const textOf = rowWriterFor(request, handout);
  const frameFor = (rows: Piece[], title: string): Piece[] => [
    headOf(request, handout, title),
    panelOf([daysHeadOf(request, handout.span), ...rows]),
    legendOf(request),
  ];
  const titleOf = (number: number, total: number): string => wording.t('page.card.number', { number, total });
  // No card's number is longer than the count of rows.
  const frameHeight = heightOfPieces(frameFor([], titleOf(handout.count, handout.count))) + 2 * MARGIN;

  const cards: Piece[][] = [[]];
  let rowCount = 0;
  /** A part's band stands over its first row on each card. Notices are no rows, and stay with the rows before them. */
  const add = (piece: Piece, band: Piece | null, isRow: boolean): void => {
    const withPiece = (card: Piece[]): Piece[] => card.concat(band && !card.includes(band) ? band : [], piece);
    const limit = isRow && rowCount >= ROWS_KEPT_TOGETHER ? HEIGHT.usual : HEIGHT.most;
    if (rowCount > 0 && frameHeight + heightOfPieces(withPiece(cards.at(-1)!)) > limit) {
      cards.push([]);
      rowCount = 0;
    }
    cards.push(withPiece(cards.pop()!));
    rowCount++;
  };
  for (const { title, block, activities } of partsOf(handout, request)) {
    const band = title ? bandOf(wording.capitals(wording.t(title))) : null;
    const pieceOf = block === 'movedOut' ? lineOf : rowOf;
    await pacer.track(activities, (activity) =>
      add(pieceOf(textOf(activity, block), request, handout.span), band, true),
    );
  }
  noticesOf(request, handout).forEach((notice) => add(notice, null, false));

  const number = Math.min(cardNumber, cards.length);
  const subtitle = titleOf(number, cards.length);
  return {
    warnings: [],
    subtitle,
    cardCount: cards.length,
    render: async () => ({ type: 'image', page: draw(frameFor(cards[number - 1], subtitle), request) }),
  };
};

/** As on screen, what is carried over follows the first week's work. */
function partsOf({ weeks, inWeeks, carriedOver, overdue, movedOut }: Handout, { onlyDay }: ExportRequest): Run[] {
  const first = new Set(onlyDay === null ? weeks[0].site : inWeeks.site);
  return [
    { title: null, block: 'inWeeks', activities: Array.from(first) },
    { title: 'lookAhead.carriedOver', block: 'carriedOver', activities: carriedOver.site },
    { title: 'page.card.later', block: 'inWeeks', activities: inWeeks.site.filter((activity) => !first.has(activity)) },
    { title: 'lookAhead.overdue', block: 'overdue', activities: overdue.site },
    { title: 'lookAhead.movedOut', block: 'movedOut', activities: movedOut.site },
  ];
}

function draw(pieces: Piece[], { inks, wording }: ExportRequest): Page {
  const size = { width: CARD_WIDTH, height: Math.max(HEIGHT.least, Math.ceil(heightOfPieces(pieces)) + 2 * MARGIN) };
  const canvas = new Canvas(size, inks, wording.isRightToLeft, BAR_HEIGHT);
  drawPieces(canvas, pieces, MARGIN);
  return canvas.finish();
}
