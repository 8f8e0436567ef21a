import { openingOf } from './package';

/** Colours are `#RRGGBB`. */
export interface CellStyle {
  size?: number;
  isBold?: boolean;
  colour?: string;
  fill?: string;
  format?: keyof typeof FORMAT_IDS;
  align?: 'center' | 'right';
  wraps?: boolean;
  /** Orders the parts of a text in several scripts from the right. */
  isRightToLeft?: boolean;
  /** A thin frame, whose first side is heavy where a week begins. Its text is centred in the row's height. */
  frame?: 'thin' | 'week';
  /** Keeps text such as "=1+1" text when its cell is edited. */
  isQuoted?: boolean;
}

/** 14 is the reader's own short date. */
const FORMAT_IDS = { date: 14, percent: 9, dayOfMonth: 164 };
const DEFAULT_SIZE = 10;

const argb = (colour: string): string => `FF${colour.slice(1)}`;

/** Numbers the distinct elements of one of the style sheet's lists. */
class List {
  private readonly indexes = new Map<string, number>();

  constructor(
    private readonly name: string,
    fixed: string[] = [],
  ) {
    fixed.forEach((element) => this.indexOf(element));
  }

  indexOf(element: string): number {
    if (!this.indexes.has(element)) this.indexes.set(element, this.indexes.size);
    return this.indexes.get(element)!;
  }

  get xml(): string {
    return `<${this.name} count="${this.indexes.size}">${Array.from(this.indexes.keys()).join('')}</${this.name}>`;
  }
}

/** Collects the styles that a sheet uses. */
export class StyleSheet {
  private readonly fonts = new List('fonts');
  /** Excel keeps the first two for itself. */
  private readonly fills = new List('fills', [patternFill('none'), patternFill('gray125')]);
  private readonly borders = new List('borders');
  private readonly formats = new List('cellXfs');

  constructor() {
    this.indexOf({});
  }

  indexOf(style: CellStyle): number {
    const { size = DEFAULT_SIZE, isBold, colour, fill, format, align, wraps, isRightToLeft, frame, isQuoted } = style;
    const ink = colour ? `<color rgb="${argb(colour)}"/>` : '';
    const font = this.fonts.indexOf(`<font>${isBold ? '<b/>' : ''}<sz val="${size}"/>${ink}<name val="Arial"/></font>`);
    const fillId = fill ? this.fills.indexOf(patternFill('solid', `<fgColor rgb="${argb(fill)}"/>`)) : 0;
    const border = this.borders.indexOf(borderOf(frame));
    const alignment = [
      align && ` horizontal="${align}"`,
      frame && ' vertical="center"',
      wraps && ' wrapText="1"',
      isRightToLeft && ' readingOrder="2"',
    ]
      .filter(Boolean)
      .join('');
    const ids = `numFmtId="${format ? FORMAT_IDS[format] : 0}" fontId="${font}" fillId="${fillId}" borderId="${border}"`;
    const applied = 'xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1"';
    return this.formats.indexOf(
      `<xf ${ids} ${applied}${isQuoted ? ' quotePrefix="1"' : ''}>${alignment && `<alignment${alignment}/>`}</xf>`,
    );
  }

  get xml(): string {
    return `${openingOf('styleSheet')}
<numFmts count="1"><numFmt numFmtId="${FORMAT_IDS.dayOfMonth}" formatCode="d"/></numFmts>
${this.fonts.xml}
${this.fills.xml}
${this.borders.xml}
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
${this.formats.xml}
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
  }
}

function patternFill(type: string, colour = ''): string {
  return `<fill><patternFill patternType="${type}">${colour}</patternFill></fill>`;
}

function borderOf(frame: CellStyle['frame']): string {
  const sides = ['left', 'right', 'top', 'bottom'].map((side) => {
    const weight = frame === 'week' && side === 'left' ? 'medium' : 'thin';
    return frame ? `<${side} style="${weight}"><color rgb="FF000000"/></${side}>` : `<${side}/>`;
  });
  return `<border>${sides.join('')}<diagonal/></border>`;
}
