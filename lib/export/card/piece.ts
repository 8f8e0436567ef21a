import type { Ink } from '../../drawing/bar-paths';
import { inset, type Canvas } from '../page/canvas';
import type { Box } from '../page/page';
import { drawStack, heightOfStack, type Paragraph } from '../page/stack';
import type { Font } from '../page/text-width';

/** This is a small phone's width, so that each size below is what the reader sees, in pixels. */
export const CARD_WIDTH = 360;
export const MARGIN = 8;
const SHADOW = 4;
export const PADDING = 7;
const FRAME = 3;
export const PANEL_WIDTH = CARD_WIDTH - 2 * MARGIN - SHADOW;
export const TEXT_WIDTH = PANEL_WIDTH - 2 * PADDING;

export const SMALL: Font = { size: 12, isBold: false };
export const SMALL_BOLD: Font = { size: 12, isBold: true };
export const NAME: Font = { size: 14, isBold: true };

/** A strip across the card. */
export interface Piece {
  height: number;
  draw(canvas: Canvas, y: number): void;
}

export const heightOfPieces = (pieces: Piece[]): number => pieces.reduce((sum, { height }) => sum + height, 0);

export function drawPieces(canvas: Canvas, pieces: Piece[], top: number): void {
  let y = top;
  pieces.forEach(({ height, draw }) => draw(canvas, (y += height) - height));
}

export function panelBox(canvas: Canvas, y: number, height: number): Box {
  return canvas.mirror({ x: MARGIN, y, width: PANEL_WIDTH, height });
}

/** Puts pieces in a thick border with a hard shadow. */
export function panelOf(pieces: Piece[]): Piece {
  const height = heightOfPieces(pieces);
  return {
    height: height + SHADOW + MARGIN + FRAME,
    draw: (canvas, y) => {
      canvas.rect(canvas.mirror({ x: MARGIN + SHADOW, y: y + SHADOW, width: PANEL_WIDTH, height }), 'text', FRAME);
      canvas.rect(panelBox(canvas, y, height), 'page');
      drawPieces(canvas, pieces, y);
      canvas.rect(panelBox(canvas, y, height), 'none', FRAME);
    },
  };
}

export function stackOf(ground: Ink, stack: Paragraph[]): Piece {
  const height = heightOfStack(stack) + PADDING;
  return {
    height,
    draw: (canvas, y) => {
      const box = panelBox(canvas, y, height);
      canvas.rect(box, ground);
      drawStack(canvas, stack, inset(box, PADDING), 'start', ground === 'text' ? 'page' : 'text');
    },
  };
}
