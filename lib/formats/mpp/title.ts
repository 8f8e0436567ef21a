import { u16, u32, untilZero, wideText, type Binary } from '../../io/ole/binary';
import type { Stream } from '../../io/ole/stream';
import { decoderFor } from '../../io/text/decoder';
import { WESTERN_CODE_PAGE } from './values';

const SECTION_OFFSET_AT = 44;
const PROPERTY_ID = { codePage: 1, title: 2 };
const TYPE = { codePageText: 30, wideText: 31 };
const UTF16_CODE_PAGE = 1200;
const MAX_PROPERTIES = 256;
const MAX_VALUE_BYTES = 4096;

/** The title in the summary that all Office files have, as in [MS-OLEPS], or else the one in Project's settings. */
export async function titleOf(summary: Stream, inSettings: Binary): Promise<string> {
  const fallback = wideText(inSettings.slice(0, MAX_VALUE_BYTES)).trim();
  const title = (await summaryTitle(summary)).trim();
  // The summary is in the sender's code page, and has a question mark for each character that the page lacks.
  const isLossyCopy =
    title.length === fallback.length && title.split('').every((c, i) => c === '?' || c === fallback[i]);
  return title === '' || isLossyCopy ? fallback : title;
}

async function summaryTitle(summary: Stream): Promise<string> {
  const value = propertyOf(summary, PROPERTY_ID.title);
  const type = u16(value, 0);
  if (type === TYPE.wideText) return wideText(value.slice(8, 8 + 2 * u32(value, 4)));
  if (type !== TYPE.codePageText) return '';
  const codePage = u16(propertyOf(summary, PROPERTY_ID.codePage), 4) || WESTERN_CODE_PAGE;
  const bytes = value.slice(8, 8 + u32(value, 4));
  if (codePage === UTF16_CODE_PAGE) return wideText(bytes);
  const text = untilZero(bytes);
  return /[^\0-\x7F]/.test(text) ? ((await decoderFor(codePage))?.(text) ?? '') : text;
}

function propertyOf(summary: Stream, id: number): Binary {
  const section = u32(summary.slice(SECTION_OFFSET_AT, 4), 0);
  const count = Math.min(u32(summary.slice(section + 4, 4), 0), MAX_PROPERTIES);
  const list = summary.slice(section + 8, count * 8);
  for (let at = 0; at < list.length; at += 8) {
    if (u32(list, at) === id) return summary.slice(section + u32(list, at + 4), MAX_VALUE_BYTES);
  }
  return '';
}
