import type { PathLayer } from '../../drawing/bar-paths';

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

interface PathShape extends PathLayer {
  type: 'path';
}

interface RectShape extends Box {
  type: 'rect';
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** A line carries its own direction controls, so `start` is always its left end, whatever the script. */
export interface TextShape {
  type: 'text';
  text: string;
  x: number;
  /** This is the baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  size: number;
  isBold: boolean;
  fill: string;
}

/** This share of a line lies to the left of its `x`. */
export const SHARE_BEFORE_ANCHOR: Record<TextShape['anchor'], number> = { start: 0, middle: 0.5, end: 1 };

export type Shape = PathShape | RectShape | TextShape;

/** In points, with the shapes in the order that they are painted. */
export interface Page extends Size {
  shapes: Shape[];
}

/** Line widths are estimated for these. Android reads the first two as Roboto. */
export const FONT_FAMILIES = ['Helvetica', 'Arial', 'Liberation Sans', 'Roboto', 'sans-serif'];
export const BOLD_WEIGHT = '800';
