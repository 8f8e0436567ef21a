const NOT_PLAIN = /[^ -~]/;
/** Latin and Greek accents go, as do Arabic vowel marks. Indic and kana marks change the word, so they stay. */
const ACCENTS = '\u0300-\u036f\u0640\u064b-\u0655';
/** Letters that Unicode does not split into a base and an accent. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ' };
/** The white space that normalizing does not turn into a plain space. */
const BREAKS = '\t\n\v\f\r\u1680\u2028\u2029\ufeff';
/** One class serves all three, since each pass of a pattern over 16,000 names takes 10 ms on Hermes. */
const FOLDED = new RegExp(`[${ACCENTS}${Object.keys(BASE_LETTERS).join('')}${BREAKS}]`, 'g');

/** Drops letter case, accents and doubled spaces. */
export function searchForm(text: string): string {
  const form = NOT_PLAIN.test(text) ? text.normalize('NFKD').toLowerCase().replace(FOLDED, fold) : text.toLowerCase();
  return form.includes('  ') ? form.replace(/ +/g, ' ') : form;
}

function fold(character: string): string {
  return BASE_LETTERS[character] ?? (BREAKS.includes(character) ? ' ' : '');
}
