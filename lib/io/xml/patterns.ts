/**
 * Patterns for plainly written elements: no attributes, comments or CDATA. Each spells out both tags of an element, so
 * it takes only sound XML, and stops before anything else.
 *
 * A match has two groups for each wanted leaf: a plain number, or else any other text. Then come the end tag of the
 * enclosing element, if it was reached, and the name of the start tag that follows.
 */

interface Leaf {
  name: string;
  isWanted: boolean;
}

interface SkippedLeaf {
  name: string;
  /** The pattern of a text that would make the element wanted. */
  unless: string | null;
}

const TEXT = '[^<]*';
/** V8 keeps a longer slice as a view of the whole piece, which the value would then hold in memory. */
const NUMBER_OR_TEXT = `(?:([\\d.-]{1,12})|(${TEXT}))`;
/** Text that reads as it is written. */
const WORD = '[\\w.]*';
const NEXT_NAME = '(?=<([\\w:.-]+)|)';
/** A regular expression's backtracking stack grows with each repeat. */
const REPEATS = '{1,200}';

/** Takes those of the leaves that come next, in their order. Any may be missing. */
export function runPattern(parent: string, leaves: readonly Leaf[], withStartTag: boolean): RegExp {
  const content = leaves.map(({ name, isWanted }) => optionalLeaf(name, isWanted ? NUMBER_OR_TEXT : TEXT)).join('');
  return endingIn(parent, withStartTag ? `<${literal(parent)}>${TEXT}${content}` : content);
}

/** Takes a series of whole elements that hold only leaves. */
export function skipPattern(parent: string, element: string, leaves: readonly SkippedLeaf[]): RegExp {
  const content = leaves
    .map(({ name, unless }) => optionalLeaf(name, unless ? `(?!(?:${unless})<)${WORD}` : TEXT))
    .join('');
  return endingIn(parent, `(?:<${literal(element)}>${TEXT}${content}</${literal(element)}>${TEXT})${REPEATS}`);
}

/** On Hermes an empty alternative is quicker than `?`. */
function optionalLeaf(name: string, content: string): string {
  return `(?:<${literal(name)}(?:>${content}</${literal(name)}>|(?: xsi:nil="true"|) ?/>)${TEXT}|)`;
}

function endingIn(parent: string, source: string): RegExp {
  return new RegExp(`${source}(?:(<)/${literal(parent)}>${TEXT}|)${NEXT_NAME}`, 'y');
}

function literal(name: string): string {
  return name.replace(/\./g, '\\.');
}
