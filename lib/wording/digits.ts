const ARABIC_INDIC = /[\u0660-\u0669\u066b\u066c]/g;
const SEPARATORS: Record<string, string> = { '\u066b': '.', '\u066c': ',' };

/** A schedule's IDs use Latin digits, so its dates and counts do too. Hermes on iOS cannot ask Intl for them. */
export function withLatinDigits(text: string): string {
  return text.replace(ARABIC_INDIC, (sign) => SEPARATORS[sign] ?? String(sign.charCodeAt(0) - 0x660));
}
