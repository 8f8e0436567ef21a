import { escapeUTF8 } from 'entities/escape';

const NEEDS_CARE = /[^ !#-%(-;=?-~]/;
/** XML cannot hold these, not even as references. */
export const FORBIDDEN = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

/** The result is safe between tags and in a quoted attribute. A parser would turn a bare CR into a line feed. */
export function xmlText(text: string): string {
  return NEEDS_CARE.test(text) ? escapeUTF8(text.replace(FORBIDDEN, '')).replace(/\r/g, '&#13;') : text;
}
