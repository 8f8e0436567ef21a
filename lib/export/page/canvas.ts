import { BarPaths, type Ink, type Inks } from '../../drawing/bar-paths';
import { toHundredths as round } from '../../model/hundredths';
import { SHARE_BEFORE_ANCHOR, type Box, type Page, type Shape, type Size, type TextShape } from './page';
import type { Font } from './text-width';

export const PLAIN: Font = { size: 9, isBold: false };
export const BOLD: Font = { size: 9, isBold: true };
export const RULE = { fine: 0.4, medium: 1.25, thick: 2.5 };
export const BAR_HEIGHT = 10;

export type Align = TextShape['anchor'];

const FLIPPED: Record<Align, Align> = { start: 'end', middle: 'middle', end: 'start' };

export const lineHeightOf = ({ size }: Font): number => size * 1.25;

/** The methods take true positions, and `mirror` gives those for a right-to-left page. */
export class Canvas {
  bars: BarPaths;
  private readonly shapes: Shape[] = [];

  constructor(
    private readonly size: Size,
    private readonly inks: Inks,
    private readonly isRightToLeft: boolean,
    private readonly barHeight = BAR_HEIGHT,
  ) {
    this.bars = new BarPaths(barHeight);
    this.rect({ x: 0, y: 0, ...size }, 'page');
  }

  /** Takes a box whose `x` counts from the side that reading starts on. */
  mirror(box: Box): Box {
    if (!this.isRightToLeft) return box;
    return { x: this.size.width - box.x - box.width, y: box.y, width: box.width, height: box.height };
  }

  rect({ x, y, width, height }: Box, fill: Ink, strokeWidth = 0): void {
    const stroke = strokeWidth > 0 ? this.inks.text : 'none';
    this.shapes.push({ type: 'rect', x, y, width, height, fill: this.colour(fill), stroke, strokeWidth });
  }

  fill(d: string, ink: Ink): void {
    this.shapes.push({ type: 'path', d, fill: this.colour(ink), stroke: 'none', strokeWidth: 0 });
  }

  stroke(d: string, strokeWidth: number, ink: Ink = 'text'): void {
    if (d !== '') this.shapes.push({ type: 'path', d, fill: 'none', stroke: this.colour(ink), strokeWidth });
  }

  /** Lines from `wrap`, centred in the box's height. `align` follows the reading direction. */
  text(lines: readonly string[], box: Box, font: Font, align: Align = 'start', ink: Ink = 'text'): void {
    const anchor = this.isRightToLeft ? FLIPPED[align] : align;
    const x = box.x + box.width * SHARE_BEFORE_ANCHOR[anchor];
    const lineHeight = lineHeightOf(font);
    const firstBaseline = box.y + (box.height - lineHeight * (lines.length - 1)) / 2 + font.size * 0.35;
    const fill = this.colour(ink);
    for (let i = 0; i < lines.length; i++) {
      if (lines[i] === '') continue;
      const y = firstBaseline + i * lineHeight;
      this.shapes.push({ type: 'text', text: lines[i], x, y, anchor, size: font.size, isBold: font.isBold, fill });
    }
  }

  /** Paints the bars gathered so far, so that what is drawn next lies over them. */
  paintBars(): void {
    this.bars.paint(this.inks).forEach((layer) => this.shapes.push({ type: 'path', ...layer }));
    this.bars = new BarPaths(this.barHeight);
  }

  finish(): Page {
    this.paintBars();
    return { ...this.size, shapes: this.shapes };
  }

  private colour(ink: Ink): string {
    return ink === 'none' ? ink : this.inks[ink];
  }
}

export const across = (x: number, y: number, width: number): string => `M${round(x)} ${round(y)}h${round(width)}`;
export const down = (x: number, y: number, height: number): string => `M${round(x)} ${round(y)}v${round(height)}`;

export function inset(box: Box, padding: number): Box {
  return { x: box.x + padding, y: box.y, width: box.width - 2 * padding, height: box.height };
}
