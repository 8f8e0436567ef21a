import { WORD_LISTS } from '@/data/trades';
import { searchForm } from '@/lib/model/search-form';
import { COMMON_TRADES, splitList } from '@/lib/trades/word-lists';
import { LANGUAGES } from '@/lib/wording/languages';

test.each(LANGUAGES)('in %s, each trade has workers, and no list holds a blank or repeated term', (language) => {
  const { trades } = WORD_LISTS[language];
  expect(COMMON_TRADES.filter((id) => trades[id].workers === '')).toEqual([]);
  const faulty = COMMON_TRADES.flatMap((id) => [trades[id].workers, trades[id].words, trades[id].hints])
    .map(splitList)
    .flatMap((terms) => terms.filter((term, at) => !/^[^\s,]+( [^\s,]+)*$/.test(term) || terms.indexOf(term) < at));
  expect(faulty).toEqual([]);
});

test.each([
  ['en', 'electrician', 'plumber', 'sprinkler', 'elevator'],
  ['es', 'electricista', 'plomero', 'rociadores', 'elevador'],
  ['pt-BR', 'eletricista', 'encanador', 'sprinkler', 'elevador'],
  ['fr', 'électricien', 'plombier', 'sprinkleur', 'ascensoriste'],
  ['de', 'Elektriker', 'Klempner', 'Sprinkler', 'Fahrstuhl'],
  ['it', 'elettricista', 'idraulico', 'sprinkler', 'ascensorista'],
  ['nl', 'elektricien', 'loodgieter', 'sprinkler', 'liftmonteur'],
  ['pl', 'elektryk', 'hydraulik', 'tryskacze', 'winda'],
  ['tr', 'elektrikçi', 'tesisatçı', 'sprinkler', 'asansörcü'],
  ['ru', 'электрик', 'сантехник', 'спринклер', 'лифтовик'],
  ['ar', 'كهربائي', 'سباك', 'رشاشات', 'مصعد'],
  ['hi', 'इलेक्ट्रीशियन', 'प्लंबर', 'स्प्रिंकलर', 'एलिवेटर'],
  ['zh-Hans', '电工', '水管工', '喷淋', '电梯工'],
  ['ja', '電気屋', '配管工', 'スプリンクラー', 'エレベーター'],
  ['ko', '전기공', '배관공', '스프링클러', '엘리베이터'],
])('in %s, "%s", "%s", "%s" and "%s" are among the workers of their trades', (language, ...typed) => {
  const { electrical, plumbing, fire, lifts } = WORD_LISTS[language].trades;
  [electrical, plumbing, fire, lifts].forEach(({ workers }, index) =>
    expect(searchForm(workers)).toContain(searchForm(typed[index])),
  );
});
