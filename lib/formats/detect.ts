import type { ByteSource } from '../io/byte-source';
import { MAX_RECORD_BYTES } from '../io/limits';
import { tooLarge, unreadable } from '../io/read-error';
import type { ScheduleFormat } from '../model/schedule';

/** What a file's first bytes show it to be. `xmlProlog` is XML whose root comes after those bytes. */
export type FileKind = ScheduleFormat | 'otherXml' | 'xmlProlog' | 'archive';

/** A signature may stand under a title line or two, but no further down than this. */
export const SIGNATURE_BYTES = 4096;
/** Holds the root of nearly all XML. Only long comments push it further. */
export const HEAD_BYTES = 64 * 1024;
const OLE_SIGNATURE = '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1';
const ARCHIVES: readonly [name: string, signature: RegExp][] = [
  ['ZIP', /^(?:PK\x07\x08|PK00|)PK(?:\x03\x04|\x05\x06)/],
  ['gzip', /^\x1F\x8B\x08/],
  ['RAR', /^Rar!\x1A\x07/],
  ['7z', /^7z\xBC\xAF\x27\x1C/],
  ['bzip2', /^BZh[1-9]1AY&SY/],
  ['xz', /^\xFD7zXZ\0/],
  ['tar', /^[^]{257}ustar[\0 ]/],
];
const TEXT_HEADER = /^[ \t]*"?(?:(ERMHDR)\b|MPX"?[^\w \r\n])/im;
/** Under a title, a line must plainly start a document: a PDF or a mail holds markup too. */
const XML_UNDER_TITLE = /^[ \t]*<(?:\?xml\s|(?:[\w.-]+:)?(?:Project|(?:API)?BusinessObjects)[\s>])/m;
const BY_XML_ROOT = new Map<string, ScheduleFormat>([
  ['Project', 'MSPDI'],
  ['APIBusinessObjects', 'PMXML'],
  ['BusinessObjects', 'PMXML'],
]);
const BY_EXTENSION = new Map<string, ScheduleFormat>([
  ['mpp', 'MPP'],
  ['mpt', 'MPP'],
  ['mpx', 'MPX'],
  ['xer', 'XER'],
  ['mspdi', 'MSPDI'],
  ['pmxml', 'PMXML'],
]);

/** The content decides, since chat and mail apps rename files. The extension settles only what that leaves open. */
export async function detectFormat(source: ByteSource): Promise<ScheduleFormat> {
  if (source.size === 0) throw unreadable('empty');
  let head = await source.readBinary(0, HEAD_BYTES);
  let kind = kindOfHead(head);
  for (let length = HEAD_BYTES; kind === 'xmlProlog' && length < source.size; length *= 4) {
    if (length >= MAX_RECORD_BYTES) throw tooLarge();
    kind = kindOfHead((head = await source.readBinary(0, 4 * length)));
  }
  if (kind === undefined || kind === 'xmlProlog') kind = formatOfName(source.name);
  if (kind === 'archive') throw unreadable('archive', archiveOf(head));
  if (kind === 'otherXml') throw unreadable(kind);
  if (kind !== undefined) return kind;
  const { isPartOfSplitZip } = await import('../io/zip/directory');
  throw unreadable((await isPartOfSplitZip(source)) ? 'splitZip' : 'unknownKind');
}

/** A zip is no format: `zipped.ts` lists and unpacks the schedules in it. */
export async function isZip(source: ByteSource): Promise<boolean> {
  return archiveOf(await source.readBinary(0, 8)) === 'ZIP';
}

/** `head` has one character per byte. Every OLE file passes for an MPP here. */
export function kindOfHead(head: string): FileKind | undefined {
  if (head.startsWith(OLE_SIGNATURE)) return 'MPP';
  if (archiveOf(head)) return 'archive';
  const text = asciiOf(head).trimStart();
  if (text.startsWith('<')) return kindOfXml(text) ?? 'otherXml';
  const top = text.slice(0, SIGNATURE_BYTES);
  const header = TEXT_HEADER.exec(top);
  if (header) return header[1] ? 'XER' : 'MPX';
  const xmlStart = top.search(XML_UNDER_TITLE);
  return xmlStart < 0 ? undefined : kindOfXml(text.slice(xmlStart));
}

function archiveOf(head: string): string | undefined {
  return ARCHIVES.find(([, signature]) => signature.test(head))?.[0];
}

export function formatOfName(name: string): ScheduleFormat | undefined {
  return BY_EXTENSION.get(extensionOf(name));
}

export function extensionOf(name: string): string {
  return /\.(\w+)$/.exec(name)?.[1].toLowerCase() ?? '';
}

/** Every signature is ASCII, so dropping the byte-order mark and UTF-16's zero bytes is all the decoding it takes. */
function asciiOf(head: string): string {
  return head.replace(/^(?:\xEF\xBB\xBF|\xFF\xFE|\xFE\xFF)+|\0/g, '');
}

function kindOfXml(text: string): FileKind | undefined {
  const outsideComments = text.replace(/<!--[^]*?(?:-->|$)/g, '');
  const afterDoctype = outsideComments.replace(/<!DOCTYPE[^[>]*\[[^]*?(?:\]\s*>|$)/i, '');
  const root = /<(?:[\w.-]+:)?([A-Za-z_][\w.-]*)[\s/>]/.exec(afterDoctype)?.[1];
  return root === undefined ? 'xmlProlog' : BY_XML_ROOT.get(root);
}
