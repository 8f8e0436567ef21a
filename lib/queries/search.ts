import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';

const PLAIN_ASCII = /^[!-~]*(?: [!-~]+)*$/;
/** Latin and Greek accents, and Arabic vowel marks and stretching. Indic and kana marks change the word, so they stay. */
const ACCENTS = /[\u0300-\u036f\u0640\u064b-\u0655]/g;
/** Letters that Unicode does not split into a base and an accent. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ' };
const OWN_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** The text without letter case, accents or doubled spaces. */
export function searchForm(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(OWN_LETTERS, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ');
}

const searchTexts = oncePer((project: Project) => new Array<string>(project.wbs.length + project.activities.length));

/** Matches the ID, the name, or both as a row shows them ("A1010 Pour"). Null for a blank query. */
export function queryMatcher(project: Project, query: string): ((activity: Activity) => boolean) | null {
  const wanted = searchForm(query).trim();
  if (wanted === '') return null;
  const texts = searchTexts(project);
  return (activity) => (texts[activity.sortOrder] ??= searchForm(`${activity.code} ${activity.name}`)).includes(wanted);
}
