import type { Ink } from '../../drawing/bar-paths';
import { lineHeightOf, type Align, type Canvas } from './canvas';
import type { Box } from './page';
import { textWidth, type Font } from './text-width';
import { withDatesWhole, wrap, wrapAtSpaces } from './wrap';

export interface Paragraph {
  lines: string[];
  font: Font;
}

/** An empty text takes no room. */
export function paragraph(text: string, width: number, font: Font, maxLines: number): Paragraph {
  return { lines: text === '' ? [] : wrap(text, width, font, maxLines), font };
}

/** A span of dates, on two lines where it must. */
export function datesParagraph(span: string, width: number, font: Font): Paragraph {
  if (textWidth(span, font) <= width) return paragraph(span, width, font, 1);
  return { lines: wrapAtSpaces(withDatesWhole(span), width, font, 2), font };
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
