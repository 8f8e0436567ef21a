import { WORD_LISTS } from '@/data/trades';
import { searchForm } from '@/lib/model/search-form';
import { paperworkTest } from '@/lib/trades/paperwork';
import { COMMON_TRADES, splitList } from '@/lib/trades/word-lists';
import { LANGUAGES } from '@/lib/wording/languages';
import { activity, node, project } from '@/tests/builders/model';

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

describe('the paperwork terms', () => {
  async function arePaperwork(language, branches) {
    const job = await project({
      wbs: branches.map((name, index) => node(String(index), name, null, index)),
      activities: branches.map((_, index) => activity(`A${index}`, { wbsId: String(index) })),
    });
    return job.activities.map(paperworkTest(job, language));
  }

  test.each(LANGUAGES)('of %s are not cancelled by a term for site work', async (language) => {
    const terms = splitList(WORD_LISTS[language].paperwork);
    expect(terms.length).toBeGreaterThan(5);
    const found = await arePaperwork(language, terms);
    expect(terms.filter((_, index) => !found[index])).toEqual([]);
  });

  test.each([
    ['en', 'Long-lead equipment', 'Procurement and Construction', 'Preconstruction'],
    ['en', 'Submittals & approvals', 'Procure and install', 'Steel fabrication'],
    ['es', 'Compras y contratos', 'Procura y construcción', 'Suministro de agua'],
    ['pt-BR', 'Suprimentos', 'Compras e montagem', 'Suprimento de água'],
    ['fr', 'Approvisionnements', 'Achats et travaux', 'Approvisionnement en eau'],
    ['de', 'Materialbeschaffung', 'Vergabe und Ausführung', 'Einkaufszentrum'],
    ['it', 'Approvvigionamenti', 'Acquisti e posa', 'Approvvigionamento idrico'],
    ['nl', 'Inkoop', 'Inkoop en uitvoering', 'Oplevering'],
    ['pl', 'Zakupy', 'Zakupy i montaż', 'Roboty Zamawiającego'],
    ['tr', 'Satın alma', 'Tedarik ve montaj', 'Tedarikçi girişi'],
    ['ru', 'Закупки', 'Закупка и монтаж', 'Работы заказчика'],
    ['ar', 'المشتريات', 'المشتريات والتركيب', 'توريد المياه'],
    ['hi', 'सामग्री खरीद', 'खरीद और निर्माण', 'जल आपूर्ति'],
    ['zh-Hans', '材料采购', '采购与施工', '采光顶'],
    ['ja', '施工図', '調達・施工', '発注者検査'],
    ['ko', '자재 구매', '조달 및 시공', '배수구매설'],
  ])('in %s take "%s", but not "%s" or "%s"', async (language, ...branches) => {
    expect(await arePaperwork(language, branches)).toEqual([true, false, false]);
  });
});
