import type { RelationType } from '../../model/schedule';

export type TimeUnit = 'minute' | 'hour' | 'day' | 'week' | 'month' | 'year';

/** Each text is a list of spellings, split by spaces and written as `fold` leaves them. */
interface Vocabulary {
  /** Column names and flags that show this language. */
  telltales: string;
  /** They stand in the order of `TIME_UNITS`. */
  units: readonly string[];
  /** Turns a unit into its elapsed twin, where `%` stands for the unit. */
  elapsed: string;
  /** The start of each name, from Monday. */
  weekdays: string;
  months: string;
}

const TIME_UNITS: readonly TimeUnit[] = ['minute', 'hour', 'day', 'week', 'month', 'year'];

/** English comes first: it is the default, and other tools mix its units into any language. */
const VOCABULARIES: readonly Vocabulary[] = [
  {
    telltales: '',
    units: [
      'm min mins minute minutes',
      'h hr hrs hour hours',
      'd dy dys day days',
      'w wk wks week weeks',
      'mo mon mons month months',
      'y yr yrs year years',
    ],
    elapsed: 'e%',
    weekdays: 'mon tue wed thu fri sat sun',
    months: 'january february march april may june july august september october november december',
  },
  {
    telltales: 'dauer anfang ende vorganger gliederungsebene meilenstein nein',
    units: ['minuten', 'std stunde stunden', 't tag tage', 'wo woche wochen', 'monat monate', 'jahr jahre'],
    elapsed: 'f%',
    weekdays: 'mo di mi do fr sa so',
    months: 'januar|janner februar marz|mrz april mai juni juli august september oktober november dezember',
  },
  {
    telltales: 'nom duree debut predecesseurs jalon oui non',
    units: ['', 'heure heures', 'j jr jrs jour jours', 's sm sem semaine semaines', 'ms mois', 'a an ans'],
    elapsed: '%e e%',
    weekdays: 'lun mar mer jeu ven sam dim',
    months: 'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
  },
  {
    telltales: 'nombre duracion comienzo predecesoras hito',
    units: ['minuto minutos', 'hora horas', 'dia dias', 's sem semana semanas', 'ms mes meses', 'a ano anos'],
    elapsed: 'e% %t',
    weekdays: 'lun mar mie jue vie sab dom',
    months: 'enero febrero marzo abril mayo junio julio agosto septiembre|setiembre octubre noviembre diciembre',
  },
  {
    telltales: 'duracao inicio termino predecessoras sim nao',
    units: ['minuto minutos', 'hora horas', 'dia dias', 's sem semana semanas', 'mes meses', 'a ano anos'],
    elapsed: 'e% %d',
    weekdays: 'seg ter qua qui sex sab dom',
    months: 'janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro',
  },
  {
    telltales: 'durata inizio fine predecessori cardine',
    units: [
      'r minuto minuti',
      'o ora ore',
      'g giorno giorni',
      's sett settimana settimane',
      'mese mesi',
      'a anno anni',
    ],
    elapsed: 't% %t',
    weekdays: 'lun mar mer gio ven sab dom',
    months: 'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  },
  {
    telltales: 'namn varaktighet slut milstolpe dispositionsniva nej',
    units: ['minut minuter', 't tim timme timmar', 'dag dagar', 'v vecka veckor', 'man manad manader', 'ar'],
    elapsed: 'e%',
    weekdays: 'ma ti on to fr lo so',
    months: 'januari februari mars april maj juni juli augusti september oktober november december',
  },
  {
    telltales: 'название длительность начало окончание да нет',
    units: [
      'м мин минута минуты минут',
      'ч час часа часов',
      'д дн день дня днеи',
      'н нед неделя недели недель',
      'мес месяц месяца месяцев',
      'г год года лет',
    ],
    elapsed: 'а%',
    weekdays: 'пн вт ср чт пт сб вс',
    months:
      'январь|января февраль|февраля марта апрель|апреля маи|мая июнь|июня июль|июля августа ' +
      'сентябрь|сентября октябрь|октября ноябрь|ноября декабрь|декабря',
  },
  {
    telltales: '名称 工期 是 否',
    units: ['分钟', '小时 工时', '天 工作日 个工作日', '周', '月 个月', '年'],
    elapsed: 'e%',
    weekdays: '星期一 星期二 星期三 星期四 星期五 星期六 星期日',
    months: '一月 二月 三月 四月 五月 六月 七月 八月 九月 十月 十一月 十二月',
  },
  {
    telltales: 'タスク名 期間 開始日 終了日 はい いいえ',
    units: ['分', '時間 時', '日 日間', '週 週間', '月 か月 ヶ月', '年'],
    elapsed: 'e%',
    weekdays: '月曜 火曜 水曜 木曜 金曜 土曜 日曜',
    months: '',
  },
  {
    telltales: '이름 기간 시작 완료 예 아니요 아니오',
    units: ['분', '시간 시', '일', '주', '달 개월', '년'],
    elapsed: 'e%',
    weekdays: '월요일 화요일 수요일 목요일 금요일 토요일 일요일',
    months: '',
  },
];

/** These words mean the same in every language that has them, so they need no choice of language. */
export const YES_WORDS = new Set('yes true 1 -1 ja oui si sim да 是 はい 예'.split(' '));
export const NO_WORDS = new Set('no false 0 nein non nao nej нет 否 いいえ 아니요 아니오'.split(' '));
export const NO_VALUE_WORDS = new Set(['', ...'na n/a nv nc nd nod недоступно нд'.split(' ')]);
export const LINK_TYPES = new Map<string, RelationType>(
  Object.entries({
    FS: 'fs ea fd fc ti fi кн он',
    SS: 'ss aa dd cc ii нн',
    FF: 'ff ee tt кк оо',
    SF: 'sf ae df cf it if нк но',
  }).flatMap(([type, words]) => words.split(' ').map((word) => [word, type as RelationType] as const)),
);

export interface Language {
  units: ReadonlyMap<string, { unit: TimeUnit; isElapsed: boolean }>;
  /** The start of each name, from Monday. */
  weekdays: readonly string[];
}

/** Gives the text in lower case, without accents, and with plain spaces and digits. */
export function fold(text: string): string {
  const lower = text.trim().toLowerCase();
  return /[\u0080-\uffff]/.test(lower)
    ? lower
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .normalize('NFC')
    : lower;
}

/**
 * The language that most of these column names and flag words point to. Where none does, it is the one that knows
 * most of `unitWords`, unless another knows as many and disagrees: `t` is a German day but a Swedish hour.
 */
export function languageOf(words: ReadonlySet<string>, unitWords: ReadonlySet<string>): Language {
  const hits = VOCABULARIES.map(
    ({ telltales }) => telltales.split(' ').filter((word) => word && words.has(word)).length,
  );
  if (Math.max(...hits) > 0) return spelledOut(VOCABULARIES[hits.indexOf(Math.max(...hits))]);

  const languages = VOCABULARIES.map(spelledOut);
  const known = languages.map(({ units }) => Array.from(units.keys()).filter((word) => unitWords.has(word)));
  const most = Math.max(...known.map((list) => list.length));
  const best = languages.filter((_, index) => known[index].length === most);
  const isAgreed = (word: string): boolean => new Set(best.map(({ units }) => units.get(word)?.unit)).size === 1;
  return known[languages.indexOf(best[0])].every(isAgreed) ? best[0] : languages[0];
}

function spelledOut(vocabulary: Vocabulary): Language {
  const units = new Map<string, { unit: TimeUnit; isElapsed: boolean }>();
  const spellings = [VOCABULARIES[0], vocabulary].flatMap((source) =>
    source.units.flatMap((words, index) => words.split(' ').map((word) => ({ word, unit: TIME_UNITS[index] }))),
  );
  const patterns = `${VOCABULARIES[0].elapsed} ${vocabulary.elapsed}`.split(' ');
  spellings.forEach(({ word, unit }) => {
    if (word) patterns.forEach((pattern) => units.set(pattern.replace('%', word), { unit, isElapsed: true }));
  });
  spellings.forEach(({ word, unit }) => word && units.set(word, { unit, isElapsed: false }));
  return { units, weekdays: vocabulary.weekdays.split(' ') };
}

const MONTH_NAMES = VOCABULARIES.flatMap(({ months }) =>
  months.split(' ').flatMap((names, index) => names.split('|').map((name) => ({ name, month: index + 1 }))),
);
const SHORTEST_ABBREVIATION = 3;

/** Numbers a whole or shortened name in any of the languages from 1. `jui` starts two months, and gives null. */
export function monthNamed(word: string): number | null {
  const matches = MONTH_NAMES.filter(({ name }) =>
    word.length < SHORTEST_ABBREVIATION ? name === word : name.startsWith(word),
  );
  return matches.length > 0 && matches.every(({ month }) => month === matches[0].month) ? matches[0].month : null;
}
