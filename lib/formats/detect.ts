import type { ByteSource } from '../io/byte-source';
import { unreadable } from '../io/read-error';
import type { ScheduleFormat } from '../model/schedule';

const HEAD_BYTES = 64 * 1024;
const OLE_SIGNATURE = '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1';
const BY_XML_ROOT = new Map<string, ScheduleFormat>([
  ['Project', 'MSPDI'],
  ['APIBusinessObjects', 'PMXML'],
]);
const BY_EXTENSION = new Map<string, ScheduleFormat>([
  ['mpp', 'MPP'],
  ['mpt', 'MPP'],
  ['mpx', 'MPX'],
  ['xer', 'XER'],
  ['mspdi', 'MSPDI'],
  ['pmxml', 'PMXML'],
]);

/** By content first, since chat and mail apps rename files. The extension settles only what the content leaves open. */
export async function detectFormat(source: ByteSource): Promise<ScheduleFormat> {
  if (source.size === 0) throw unreadable('empty');
  const head = await source.readBinary(0, HEAD_BYTES);
  if (head.startsWith(OLE_SIGNATURE)) return 'MPP';
  const extension = source.name.slice(source.name.lastIndexOf('.') + 1).toLowerCase();
  const format = formatOfText(asciiOf(head).trimStart()) ?? BY_EXTENSION.get(extension);
  if (!format) throw unreadable('unknownKind');
  return format;
}

/** Every signature is ASCII, so dropping the byte-order mark and UTF-16's zero bytes is all the decoding it takes. */
function asciiOf(head: string): string {
  return head.replace(/^(?:\xEF\xBB\xBF|\xFF\xFE|\xFE\xFF)+|\0/g, '');
}

function formatOfText(text: string): ScheduleFormat | undefined {
  if (text.startsWith('<')) {
    const root = xmlRootName(text);
    if (root !== undefined && !BY_XML_ROOT.has(root)) throw unreadable('otherXml');
    return BY_XML_ROOT.get(root ?? '');
  }
  // The header may stand under a title line or two.
  const header = /^[ \t]*"?(?:(ERMHDR)\b|MPX"?[^\w \r\n])/im.exec(text.slice(0, 4096));
  if (header) return header[1] ? 'XER' : 'MPX';
  return undefined;
}

function xmlRootName(text: string): string | undefined {
  const outsideComments = text.replace(/<!--[^]*?(?:-->|$)/g, '');
  const afterDoctype = outsideComments.replace(/<!DOCTYPE[^[>]*\[[^]*?(?:\]\s*>|$)/i, '');
  return /<(?:[\w.-]+:)?([A-Za-z_][\w.-]*)[\s/>]/.exec(afterDoctype)?.[1];
}
