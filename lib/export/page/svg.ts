import { xmlText } from '../../io/xml/xml-text';
import { toHundredths as round } from '../../model/hundredths';
import { PLAIN } from './canvas';
import { BOLD_WEIGHT, FONT_FAMILIES, type Page, type Shape } from './page';

const BLACK = '#000000';

/** Stands alone as a file, and inside HTML. It refers to nothing outside itself. */
export function svgOf({ width, height, shapes }: Page): string {
  const root = `xmlns="http://www.w3.org/2000/svg" width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}"`;
  // Without geometric precision, a browser sets small text at rounded sizes, and lines outgrow their cells.
  const font = `font-family="${FONT_FAMILIES.join()}" font-size="${PLAIN.size}" text-rendering="geometricPrecision"`;
  return `<svg ${root} ${font} direction="ltr">\n${shapes.map(elementOf).join('\n')}\n</svg>\n`;
}

/** Leaves out what is the default, since a long PDF holds a hundred thousand of these. */
function elementOf(shape: Shape): string {
  const fill = shape.fill === BLACK ? '' : ` fill="${shape.fill}"`;
  if (shape.type === 'text') {
    const anchor = shape.anchor === 'start' ? '' : ` text-anchor="${shape.anchor}"`;
    const size = shape.size === PLAIN.size ? '' : ` font-size="${shape.size}"`;
    const weight = shape.isBold ? ` font-weight="${BOLD_WEIGHT}"` : '';
    const place = `x="${round(shape.x)}" y="${round(shape.y)}"`;
    return `<text ${place}${anchor}${size}${weight}${fill}>${xmlText(shape.text)}</text>`;
  }
  const stroke = shape.stroke === 'none' ? '' : ` stroke="${shape.stroke}" stroke-width="${shape.strokeWidth}"`;
  if (shape.type === 'path') return `<path d="${shape.d}"${fill}${stroke}/>`;
  const size = `width="${round(shape.width)}" height="${round(shape.height)}"`;
  return `<rect x="${round(shape.x)}" y="${round(shape.y)}" ${size}${fill}${stroke}/>`;
}
