import { isoWallTime } from '@/lib/model/wall-time';

import { read } from './read';

/** A file from its records, under a usual header. */
export function mpx(records, { separator = ',', codePage = 'ANSI', lineEnd = '\r\n' } = {}) {
  const header = ['MPX', 'Microsoft Project for Windows', '4.0', codePage].join(separator);
  return [header, ...records, ''].join(lineEnd);
}

export function record(fields, separator = ',', quoteAll = false) {
  const quoted = (text) =>
    quoteAll || text.includes(separator) || text.includes('"') ? `"${text.replaceAll('"', '""')}"` : text;
  return fields.map((field) => quoted(String(field))).join(separator);
}

export async function readMpxRecords(records, options = {}) {
  const { projects, warnings } = await read(mpx(records, options));
  return { ...projects[0], warnings };
}

export const timeText = (time) => (time === null ? null : isoWallTime(time, ' '));

const language = (codePage, labels, units, links, yes, no, none, weekdays, months) => ({
  codePage,
  labels: labels.split(','),
  ...Object.fromEntries(['minute', 'hour', 'day', 'week', 'elapsedDay'].map((unit, i) => [unit, units.split(' ')[i]])),
  ...Object.fromEntries(['FS', 'SS', 'FF', 'SF'].map((type, i) => [type, links.split(' ')[i]])),
  yes,
  no,
  none,
  weekdays: weekdays.split(' '),
  months: months.split(' '),
});

// prettier-ignore
export const LANGUAGES = {
  English: language('windows-1252', 'Name,Duration,Start', 'm h d w ed', 'FS SS FF SF', 'Yes', 'No', 'NA', 'Sun Mon Tue Wed Thu Fri Sat', 'Jan Feb March Apr May June Jul Aug Sept Oct Nov December'),
  German: language('windows-1252', 'Name,Dauer,Anfang', 'm h t w ft', 'EA AA EE AE', 'Ja', 'Nein', 'NV', 'So Mo Di Mi Do Fr Sa', 'Januar Feb März Apr Mai Juni Juli Aug Sep Okt Nov Dez'),
  French: language('windows-1252', 'Nom,Durée,Début', 'm h j s je', 'FD DD FF DF', 'Oui', 'Non', 'NC', 'Dim Lun Mar Mer Jeu Ven Sam', 'janv. février mars avr. mai juin juil. août sept. oct. nov. déc.'),
  Spanish: language('windows-1252', 'Nombre,Duración,Comienzo', 'm h d s ed', 'FC CC FF CF', 'Sí', 'No', 'NA', 'dom lun mar mié jue vie sáb', 'ene feb mar abr mayo jun jul ago sep oct nov diciembre'),
  Portuguese: language('windows-1252', 'Nome,Duração,Início', 'm h d s ed', 'TI II TT IT', 'Sim', 'Não', 'NA', 'Dom Seg Ter Qua Qui Sex Sáb', 'Jan Fev Março Abr Mai Jun Jul Ago Set Out Nov Dez'),
  Italian: language('windows-1252', 'Nome,Durata,Inizio', 'r o g s tg', 'FS SS FF SF', 'Si', 'No', 'NA', 'dom lun mar mer gio ven sab', 'gen feb mar apr mag giu lug ago set ott nov dicembre'),
  Swedish: language('windows-1252', 'Namn,Varaktighet,Start', 'm t d w ed', 'FS SS FF SF', 'Ja', 'Nej', 'NA', 'sö må ti on to fr lö', 'jan feb mars apr maj jun jul augusti sep okt nov dec'),
  Russian: language('windows-1251', 'Название,Длительность,Начало', 'минута час день неделя ed', 'КН НН КК НК', 'Да', 'Нет', 'недоступно', 'Вс Пн Вт Ср Чт Пт Сб', 'января фев марта апр мая июн июля авг сен окт ноя Декабрь'),
  Chinese: language('gbk', '名称,工期,开始', 'm h d w ed', 'FS SS FF SF', '是', '否', 'NA', '星期日 星期一 星期二 星期三 星期四 星期五 星期六', '一月 二月 三月 四月 五月 六月 七月 八月 九月 十月 十一月 十二月'),
};

const two = (number) => String(number).padStart(2, '0');

/** `order` is record 12's: 0 month first, 1 day first, 2 year first. */
export function dateText(time, { words, order, dateMark, namesMonth, namesWeekday, shortYear, twelveHours }) {
  const date = new Date(time * 60_000);
  const day = two(date.getUTCDate());
  const month = namesMonth ? words.months[date.getUTCMonth()] : date.getUTCMonth() + 1;
  const year = shortYear ? (namesMonth ? "'" : '') + two(date.getUTCFullYear() % 100) : date.getUTCFullYear();
  const parts = [
    [month, day, year],
    [day, month, year],
    [year, month, day],
  ][order];
  const hour = date.getUTCHours();
  const minute = two(date.getUTCMinutes());
  const clock = twelveHours ? `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}` : `${two(hour)}:${minute}`;
  const weekday = namesWeekday ? `${words.weekdays[date.getUTCDay()]} ` : '';
  return `${weekday}${parts.join(namesMonth ? ' ' : dateMark)} ${clock}`;
}
