import { lineHeightOf, RULE, type Canvas } from './canvas';
import { textWidth, type Font } from './text-width';
import { wrap } from './wrap';

export const tagWidth = (text: string, font: Font): number => textWidth(text, font) + font.size / 2;

/** `x` is the left edge, and `y` the middle. */
export function drawTag(canvas: Canvas, text: string, font: Font, x: number, y: number, isBlack = false): void {
  const height = lineHeightOf(font);
  const box = { x, y: y - height / 2, width: tagWidth(text, font), height };
  canvas.rect(box, isBlack ? 'text' : 'page', 2 * RULE.fine);
  canvas.text(wrap(text, box.width, font, 1), box, font, 'middle', isBlack ? 'page' : 'text');
}
