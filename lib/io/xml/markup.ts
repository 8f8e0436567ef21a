import { unreadable } from '../read-error';

/** The namespace of each prefix, as `prefixOf` gives it. */
export type Namespaces = Readonly<Record<string, string | undefined>>;

const TAG = /<(\/?)([^\s<>/="'!?]+)(?=[\s/>])([^<>"']{0,999}(?:(?:"[^<"]*"|'[^<']*')[^<>"']{0,999}){0,200})>/;
/** A DOCTYPE ends at its `[`, so that each declaration inside is passed over by itself and none is ever read. */
const DECLARATION = /<![A-Za-z][^>["']*(?:(?:"[^"]*"|'[^']*')[^>["']*){0,200}[>[]/;
const SECTION = /<!--[^]*?-->|<\?[^]*?\?>|<!\[CDATA\[[^]*?\]\]>/;
const MARKUP = new RegExp(`${TAG.source}|(${DECLARATION.source})|${SECTION.source}`, 'y');
const MAY_HOLD_TAGS = /^<(?:\?|!--|!\[CDATA\[|![A-Za-z])/;
const ATTRIBUTE = /\s([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;
const DOCUMENT_START = /^[ \t\0\uFEFF\xEF\xBB\xBF]*<|<\?xml\s/m;

/**
 * The markup whose `<` is at `at`, in any spelling that XML allows, or null when the text ends inside it. The groups
 * are a tag's slash, its name and its attributes, and then a declaration.
 */
export function markupAt(text: string, at: number): RegExpExecArray | null {
  MARKUP.lastIndex = at;
  const match = MARKUP.exec(text);
  if (!match && !MAY_HOLD_TAGS.test(text.slice(at, at + 9)) && text.includes('<', at + 1)) throw unreadable('damaged');
  return match;
}

/** Finds where the XML starts, under any title lines. Returns -1 when the text ends before that. */
export function documentStartIn(text: string): number {
  const start = DOCUMENT_START.exec(text);
  return start ? start.index + start[0].indexOf('<') : -1;
}

/** The prefix includes its colon. */
export function prefixOf(name: string): string {
  return name.slice(0, name.lastIndexOf(':') + 1);
}

/** The namespaces inside an element that has these attributes. */
export function namespacesIn(attributes: string, outer: Namespaces = Object.create(null)): Namespaces {
  if (!attributes.includes('xmlns')) return outer;
  const namespaces = Object.create(outer);
  for (const [, name, double, single] of attributes.matchAll(ATTRIBUTE)) {
    if (`${name}:`.startsWith('xmlns:')) namespaces[`${name}:`.slice('xmlns:'.length)] = double ?? single;
  }
  return namespaces;
}
