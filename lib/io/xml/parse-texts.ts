import { XMLParser } from 'fast-xml-parser';

import { FORBIDDEN } from './xml-text';

/** An element's text, or its attributes by `@name`. */
export type ParsedText = string | Record<string, string>;

/** An element in the library's ordered form. */
interface LibraryNode {
  t: { '#text': string }[];
  ':@'?: Record<string, string>;
}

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

/** The library's cost grows with the length of a tag, so every element gets the same short one. */
export const textMarkup = (content: string): string => `<t>${content}</t>`;
export const attributesMarkup = (attributes: string): string => `<t${attributes} />`;

/** Has the library parse many elements in one call. The results are in the same order. */
export function parseTexts(markups: readonly string[]): ParsedText[] {
  const nodes: LibraryNode[] = library.parse(markups.map(inShortRuns).join(''));
  return nodes.map((node) => node[':@'] ?? textOf(node));
}

/** The library gathers text a character at a time, at some 30 bytes each, until it meets CDATA, which it takes whole. */
function inShortRuns(markup: string): string {
  if (markup.length < LONG_MARKUP) return markup;
  return markup.replace(TAG_OR_RUN, (match, run?: string) => {
    if (run === undefined) return match;
    return /&|\]\]>/.test(run) ? `${run}<![CDATA[]]>` : `<![CDATA[${run}]]>`;
  });
}

function textOf({ t: pieces }: LibraryNode): string {
  let text = '';
  for (let i = 0; i < pieces.length; i++) text += pieces[i]['#text'];
  return text.replace(FORBIDDEN, '').trim();
}
