import { XMLParser } from 'fast-xml-parser';

import { FORBIDDEN } from './xml-text';

/** An element's text, or its attributes by `@name`. */
export type ParsedText = string | Record<string, string>;

/** The library's ordered form of a text, or of an element. */
interface LibraryNode {
  '#text'?: string;
  t?: LibraryNode[];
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

const HAS_MARKUP = /[<&]|\]\]>/;
const LONG_MARKUP = 4096;
/** A run of text ends neither inside a reference nor inside a CRLF. */
const TAG_OR_RUN = /<!\[CDATA\[[^]*?\]\]>|<[^>]*>|([^<]{1,4096}(?:#?\w{0,31};|\n)?)/g;

/** The library spends far less on a section than on an element, so a text without markup goes to it as a section. */
export function textMarkup(content: string): string {
  return HAS_MARKUP.test(content) ? `<t>${inShortRuns(content)}</t>` : `<![CDATA[${content}]]>`;
}

export const attributesMarkup = (attributes: string): string => `<t${attributes} />`;

/** Has the library parse many texts in one call. The results are in the same order. */
export function parseTexts(markups: readonly string[]): ParsedText[] {
  const [root]: LibraryNode[] = library.parse(`<t>${markups.join('')}</t>`);
  return root.t!.map((node) => node[':@'] ?? textOf(node).replace(FORBIDDEN, '').trim());
}

/** The library gathers text a character at a time, at some 30 bytes each, until it meets CDATA, which it takes whole. */
function inShortRuns(markup: string): string {
  if (markup.length < LONG_MARKUP) return markup;
  return markup.replace(TAG_OR_RUN, (match, run?: string) => {
    if (run === undefined) return match;
    return HAS_MARKUP.test(run) ? `${run}<![CDATA[]]>` : `<![CDATA[${run}]]>`;
  });
}

function textOf(node: LibraryNode): string {
  return node['#text'] ?? node.t!.map(textOf).join('');
}
