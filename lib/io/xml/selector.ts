import type { Shape } from './shape';

/** Bounds one match, since a regular expression's backtracking stack grows with each repeat. */
const REPEATS = '{0,200}';
/** How far below the open element one match of `next` can reach. */
export const SKIPPED_LEVELS = 2;

/** The groups of a match of `next`. The first two are the pattern's own. */
export const TEXT_NAME = 3;
export const TEXT = 4;
export const OPENED_NAME = 5;
export const CLOSED_NAME = 6;

/** A wanted child, with its tags as the library gets them: without prefix or attributes. */
export interface Wanted {
  startTag: string;
  endTag: string;
  /** Content that is not worth keeping. */
  defaultText: string | undefined;
  /** Null for a child that holds text. */
  selector: Selector | null;
}

/** A shape, made ready for one document. */
export class Selector {
  readonly wanted = new Map<string, Wanted>();
  readonly wantsAttributes: boolean;
  /**
   * Passes over the unwanted children that are plainly written, and then takes one plain text element or tag. Nearly
   * all of a file goes by in here, in native code. It always matches, and stops before anything that is less plain.
   */
  readonly next: RegExp;

  /** `prefix` is the root's, with its colon. Elements with another are read too, only tag by tag. */
  constructor(
    readonly shape: Shape,
    prefix: string,
  ) {
    const texts = shape.texts.filter((name) => !name.startsWith('@'));
    const children = Object.keys(shape.children);
    this.wantsAttributes = texts.length < shape.texts.length;
    for (const name of [...texts, ...children]) {
      const selector = children.includes(name) ? new Selector(shape.children[name], prefix) : null;
      this.wanted.set(name, {
        startTag: `<${name}>`,
        endTag: `</${name}>`,
        defaultText: shape.defaults[name],
        selector,
      });
    }
    this.next = nextPattern(texts, children, shape, prefix);
  }
}

function nextPattern(texts: string[], children: string[], { defaults }: Shape, prefix: string): RegExp {
  const start = `<${prefix}`;
  const end = `</${prefix}`;
  const wantedTags = [
    ...texts.map((name) => (defaults[name] === undefined ? `${name}>` : `${name}>(?!${defaults[name]}</)`)),
    ...children.map((name) => `${name}>`),
  ];
  const innerLeaves = `(?:${start}(\\w+)>[^<]*${end}\\2>[^<]*)${REPEATS}`;
  const unwanted = `${noneOf(wantedTags)}(\\w+)>[^<]*${innerLeaves}${end}\\1>`;
  const empty = `${noneOf(children.map((name) => `${name}\\b`))}\\w+(?: xsi:nil="true")? ?/>`;
  const taken = `${start}(\\w+)>([^<]*)${end}\\${TEXT_NAME}>|${start}(\\w+)>|${end}(\\w+)>`;
  return new RegExp(`[^<]*(?:${start}(?:${unwanted}|${empty})[^<]*)${REPEATS}(?:${taken})?`, 'y');
}

/** Hermes tries alternatives one by one, so those with the same first letter share one try. */
function noneOf(patterns: string[]): string {
  const byInitial = new Map<string, string[]>();
  for (const pattern of patterns) byInitial.set(pattern[0], [...(byInitial.get(pattern[0]) ?? []), pattern.slice(1)]);
  const groups = Array.from(byInitial, ([initial, rests]) => `${initial}(?:${rests.join('|')})`);
  return groups.length > 0 ? `(?!${groups.join('|')})` : '';
}
