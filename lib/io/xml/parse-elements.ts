import { XMLParser } from 'fast-xml-parser';

import { FORBIDDEN } from './xml-text';

/** Text, or the values of the elements and attributes inside. */
export type ElementValue = string | ElementValues;
export interface ElementValues {
  [name: string]: string | ElementValues[];
}

export interface ParsedElement {
  name: string;
  value: ElementValue;
  attributes: Record<string, string> | undefined;
}

/** The library's ordered form: one key that is an element's name or `#text`, and then `:@` for any attributes. */
type LibraryNode = Record<string, unknown>;

const library = new XMLParser({
  // The ordered form is the cheaper one, and pairs each result with its markup.
  preserveOrder: true,
  jPath: false,
  // An ID such as 0010 or 1.10 is text.
  parseTagValue: false,
  // The library would trim on each side of a CDATA section too.
  trimValues: false,
  // Without this it leaves numeric references undecoded.
  htmlEntities: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
});

const LONG_MARKUP = 4096;
/** A run of text ends neither inside a reference nor inside a CRLF. */
const TAG_OR_RUN = /<!\[CDATA\[[^]*?\]\]>|<[^>]*>|([^<]{1,4096}(?:#?\w{0,31};|\n)?)/g;

/** Has the library parse the markup of whole elements in one call. The results are in the same order. */
export function parseElements(markups: readonly string[]): ParsedElement[] {
  const nodes: LibraryNode[] = library.parse(markups.map(inShortRuns).join(''));
  return nodes.map(elementOf);
}

/** Text stands by its name, and an element with children joins the list of its name. */
export function addTo(values: ElementValues, { name, value, attributes }: ParsedElement): void {
  if (attributes) Object.assign(values, attributes);
  else if (value === '') return;
  else if (typeof value === 'string') values[name] = value;
  else if (values[name]) (values[name] as ElementValues[]).push(value);
  else values[name] = [value];
}

/** The library gathers text a character at a time, at some 30 bytes each, until it meets CDATA, which it takes whole. */
function inShortRuns(markup: string): string {
  if (markup.length < LONG_MARKUP) return markup;
  return markup.replace(TAG_OR_RUN, (match, run?: string) => {
    if (run === undefined) return match;
    return /&|\]\]>/.test(run) ? `${run}<![CDATA[]]>` : `<![CDATA[${run}]]>`;
  });
}

function elementOf(node: LibraryNode): ParsedElement {
  const name = Object.keys(node)[0];
  const children = node[name] as LibraryNode[];
  let text = '';
  let values: ElementValues | undefined;
  for (let i = 0; i < children.length; i++) {
    const piece = children[i]['#text'] as string | undefined;
    if (piece === undefined) addTo((values ??= {}), elementOf(children[i]));
    else text += piece;
  }
  const attributes = node[':@'] as ParsedElement['attributes'];
  return { name, value: values ?? text.replace(FORBIDDEN, '').trim(), attributes };
}
