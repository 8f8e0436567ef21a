import type { Ink } from '../../drawing/bar-paths';
import { lineHeightOf, type Align, type Canvas } from './canvas';
import type { Box } from './page';
import type { Font } from './text-width';
import { wrap } from './wrap';

export interface Paragraph {
  lines: string[];
  font: Font;
}

/** An empty text takes no room. */
export function paragraph(text: string, width: number, font: Font, maxLines: number): Paragraph {
  return { lines: text === '' ? [] : wrap(text, width, font, maxLines), font };
}

export function heightOfStack(stack: Paragraph[]): number {
  return stack.reduce((sum, { lines, font }) => sum + lines.length * lineHeightOf(font), 0);
}

/** Paragraphs one under another, centred in the box's height. */
export function drawStack(canvas: Canvas, stack: Paragraph[], box: Box, align: Align, ink: Ink = 'text'): void {
  let y = box.y + (box.height - heightOfStack(stack)) / 2;
  stack.forEach(({ lines, font }) => {
    const height = lines.length * lineHeightOf(font);
    canvas.text(lines, { ...box, y, height }, font, align, ink);
    y += height;
  });
}
