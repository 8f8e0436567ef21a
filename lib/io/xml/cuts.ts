import type { Place } from './shape';

/** A regular expression's backtracking stack grows with each repeat. */
const MOST = 200;
/** Text that needs no decoding, and is short enough to go to the library in one piece. */
const PLAIN_TEXT = '[ -;=-~]{0,1000}';

/**
 * Patterns that cut many unneeded elements in one match, since Hermes is slow to walk them one by one. They take only
 * sound elements that have the root's prefix, and stop at an attribute, a comment or CDATA. A leaf holds only text.
 */
export interface Cuts {
  /** Cuts leaves. Groups 2 to 5 are what follows them: a leaf and its name, an end tag's name, or a start tag's. */
  children: RegExp;
  /** Cuts this element and the siblings like it, while they plainly fail the shape's `neededIf`. */
  siblings: RegExp | null;
}

export function cutsFor(place: Place | null, rootPrefix: string): Cuts {
  const prefix = rootPrefix.replace(/\W/g, '\\$&');
  const name = `(${prefix}[\\w.-]+)`;
  const leavesUntil = (stops: string[], text: string): string => {
    const isNoStop = stops.length > 0 ? `(?!${prefix}${anyOf(stops)})` : '';
    return `[^<]*(?:<${isNoStop}${name}(?:>${text}</\\1>|(?: xsi:nil="true"|) ?/>)[^<]*){0,${MOST}}`;
  };
  const { texts = [], children = {}, defaults = {}, neededIf } = place?.shape ?? {};
  const stops = [
    ...texts.map((text) => `${text}>(?!</${defaults[text] ? `|(?:${defaults[text]})</` : ''})`),
    ...Object.keys(children).map((child) => `${child}[ />]`),
  ];
  const next = `(?:(<${name}>${PLAIN_TEXT}</\\3>)|(?=</))(?:[^<]*</${name}>|)|<${name}>|`;
  const cuts = { children: new RegExp(`${leavesUntil(stops, '[^<]*')}(?:${next})`, 'y'), siblings: null };
  if (!place || !neededIf) return cuts;
  const plainlyFails = `(?!(?:${neededIf.pattern})<)[\\w.]*<`;
  const content = leavesUntil([`${neededIf.name}>(?!${plainlyFails})`], PLAIN_TEXT);
  const tag = `${prefix}${place.name}>`;
  return { ...cuts, siblings: new RegExp(`(?:<${tag}${content}</${tag}[^<]*){1,${MOST}}`, 'y') };
}

/** Hermes tries alternatives one after another, so those that start alike share their start. */
function anyOf(patterns: string[]): string {
  if (patterns.length === 1) return patterns[0];
  const restsAfter = (first: string): string[] => patterns.flatMap((one) => (one[0] === first ? one.slice(1) : []));
  const branches = Array.from(new Set(patterns.map((one) => one[0])), (first) => first + anyOf(restsAfter(first)));
  return branches.length === 1 ? branches[0] : `(?:${branches.join('|')})`;
}
