import type { Pacer } from '../pacer';
import { unreadable } from '../read-error';
import { CODE_PAGES, codePageOfLocale, hasOnlyLettersOf, WESTERN } from './code-pages';
import { decoderFor, isGarbled, REPLACEMENT, type Decode } from './decoder';
import { detectCodePage } from './detect-code-page';
import type { NameSample } from './name-sample';
import type { Marked } from './pieces';
import { readingsOf, type Reading } from './readings';

/** Each project's activity names, as they read in a code page. */
export type NamesIn = (encoding: string) => Promise<string[][]>;

/** What decides the code page of an XER or MPX. Pages are WHATWG labels. */
export interface CodePageOptions {
  /** The page of this very file, as the user chose it. Only a byte-order mark overrules it. */
  encoding?: string | null;
  /** The phone's locale is a BCP-47 tag. */
  locale?: string;
  /** The page that the file's job used before. A job is known by its names, and those depend on the page. */
  codePageOfJob?: (namesIn: NamesIn) => Promise<string | null>;
  /** Gives the page of one of the readings of an ambiguous file. Without it the best guess is taken. */
  askCodePage?: (readings: Reading[]) => Promise<string>;
}

interface CodePageContext extends CodePageOptions {
  pacer: Pacer;
  warnings: { unreadableValues: number; assumedEncoding: string | null };
}

/** What a reader knows once it has scanned a file. All text still has one character per byte. */
interface ScannedText {
  sample: NameSample;
  marked: Marked;
  declared?: string;
  /** Each project has a list of its own. */
  activityNames: () => string[][];
}

const UTF8 = 'utf-8';
/** On fewer different bytes, jschardet's confidence means little: it is sure that "Mise à jour" is Russian. */
const FEWEST_BYTES_TO_TRUST = 4;

/** The decoder counts each field that is not text in its page. The warnings name a page that the file does not. */
export async function chooseDecoder(text: ScannedText, context: CodePageContext): Promise<Decode> {
  if (text.marked === 'utf-16' || text.sample.fields.length === 0) return (field) => field;
  const { warnings } = context;
  const encoding = text.marked ?? context.encoding ?? (await chooseCodePage(text, context));
  const decode = await knownDecoder(encoding);
  if (text.marked === null && (context.encoding || encoding !== text.declared)) warnings.assumedEncoding = encoding;
  return (field) => {
    const decoded = decode(field);
    if (isGarbled(field, decoded)) warnings.unreadableValues++;
    return decoded;
  };
}

async function chooseCodePage(text: ScannedText, context: CodePageContext): Promise<string> {
  const { pacer, askCodePage, locale = 'en' } = context;
  const { sample } = text;
  const local = codePageOfLocale(locale);
  const isUtf8 = await isAllText(sample.fields, UTF8, pacer);
  if (isUtf8 && !(await mayBeUtf8ByChance(sample, local))) return UTF8;
  if (text.declared) return text.declared;

  const phrases = sample.phrases();
  // One bad byte rules UTF-8 out for jschardet, which then names a page that garbles every accent.
  const isDamagedUtf8 = !isUtf8 && (await isMostlyUtf8(phrases));
  const remembered = await context.codePageOfJob?.((encoding) => namesIn(text, encoding, pacer));
  if (remembered && (isDamagedUtf8 ? remembered === UTF8 : await isAllText(sample.fields, remembered, pacer))) {
    return remembered;
  }

  const { ranked, isConfident } = await detectCodePage(phrases, pacer);
  const mayBeUtf8 = isUtf8 || isDamagedUtf8;
  const guess = mayBeUtf8 ? UTF8 : (ranked[0] ?? local);
  const hasEnoughBytes = sample.bytes.length >= FEWEST_BYTES_TO_TRUST;
  if (!askCodePage) return mayBeUtf8 || hasEnoughBytes ? guess : local;
  const isTrusted = isConfident && hasEnoughBytes;
  if (!mayBeUtf8 && ranked.length > 0 && (isTrusted || (await readsAsLocal(phrases, guess, locale)))) return guess;
  const order = new Set([isDamagedUtf8 ? UTF8 : local, guess, local, ...ranked, ...CODE_PAGES]);
  return askCodePage(await readingsOf(phrases, Array.from(order), pacer));
}

async function knownDecoder(encoding: string): Promise<Decode> {
  const decode = await decoderFor(encoding);
  if (!decode) throw unreadable('codePage', encoding);
  return decode;
}

async function isAllText(fields: readonly string[], encoding: string, pacer: Pacer): Promise<boolean> {
  const decode = await knownDecoder(encoding);
  let isText = true;
  await pacer.each(fields, (field) => (isText &&= !isGarbled(field, decode(field))));
  return isText;
}

/** Two neighbouring capitals can spell one UTF-8 character, as Polish ÓŁ does. No Western word has such a pair. */
async function mayBeUtf8ByChance({ bytes }: NameSample, local: string): Promise<boolean> {
  return bytes.length === 2 && local !== WESTERN && /^\p{Lu}{2}$/u.test((await knownDecoder(local))(bytes));
}

async function isMostlyUtf8(phrases: readonly string[]): Promise<boolean> {
  const beyondAscii = (await knownDecoder(UTF8))(phrases.join('\n')).replace(/[\0-\x7F]+/g, '');
  return beyondAscii.replaceAll(REPLACEMENT, '').length > beyondAscii.length / 2;
}

/** Any bytes read as some Western letters, so agreement counts only where those spell the phone's own language. */
async function readsAsLocal(phrases: readonly string[], guess: string, locale: string): Promise<boolean> {
  const bytes = phrases.join('\n');
  const text = (await knownDecoder(codePageOfLocale(locale)))(bytes);
  return text === (await knownDecoder(guess))(bytes) && hasOnlyLettersOf(locale, text);
}

async function namesIn(text: ScannedText, encoding: string, pacer: Pacer): Promise<string[][]> {
  const decode = await knownDecoder(encoding);
  const projects: string[][] = [];
  for (const fields of text.activityNames()) {
    const names: string[] = [];
    await pacer.each(fields, (field) => names.push(decode(field).trim()));
    projects.push(names);
  }
  return projects;
}
