import { WORD_LISTS } from '@/data/trades';
import { createRowFinder } from '@/lib/changes/row-references';
import { matchesOfTrade, withActivityToggled, wordsOfTrade } from '@/lib/picker/trade-matches';
import { NO_FILTER } from '@/lib/queries/filter';
import { DEFAULT_VIEW } from '@/lib/queries/look-ahead';
import { tradesByName } from '@/lib/trades/by-name';
import { editOf, withWordAdded, withWordRemoved } from '@/lib/trades/edits';
import { COMMON_TRADES, ownTrade, splitList } from '@/lib/trades/word-lists';
import { LANGUAGES } from '@/lib/wording/languages';
import { activity, node, project } from '@/tests/builders/model';

const jobOf = (names) => project({ activities: names.map((name, index) => activity(`A${index}`, { name })) });
const tradesIn = (job, rules) =>
  job.activities.map(tradesByName(job, { language: 'en', edits: [], ...rules })).map((ids) => ids.sort().join(' '));

test.each([
  ['en', 'EXCAVATION (north)', 'earthwork'],
  ['en', 'MEP rough-in', 'electrical hvac plumbing'],
  ['en', 'Overhead M/E/P', 'electrical hvac plumbing'],
  ['en', 'Set AHUs', 'hvac'],
  ['en', 'Set AHU2', 'hvac'],
  ['en', 'Formal notice, digital model, product data', ''],
  ['en', 'Install duct bank', 'electrical'],
  ['en', 'Hang steel doors', 'doors'],
  ['en', 'Stainless worktops', ''],
  ['en', 'Level 2 slab', 'concrete'],
  ['en', 'Under-slab plumbing', 'plumbing'],
  ['en', 'Pour 2nd lift', 'concrete'],
  ['en', 'Steel, doors', 'doors steel'],
  ['en', 'Steel,,,doors,', 'doors steel'],
  ['en', 'Concrete/masonry', 'concrete masonry'],
  ['en', 'Concrete block walls', 'masonry'],
  ['en', 'Concrete - Block A', 'concrete masonry'],
  ['en', 'Overhead P, M, & E', 'electrical hvac plumbing'],
  ['en', 'L2Drywall', 'drywall'],
  ['en', '2nd floor painting', 'painting'],
  ['en', 'Roof lightning protection', 'electrical'],
  ['en', 'Fix reo to L3', 'concrete'],
  ['en', 'Paint electrical room', 'painting'],
  ['en', 'Kellerwände betonieren', ''],
  ['de', 'Stahlbetondecke, pull cable', 'concrete electrical'],
  ['de', 'Einbau Innentüren', 'doors'],
  ['de', 'Struktur prüfen', ''],
  ['de', 'LV erstellen', ''],
  ['es', 'Losa primer piso', 'concrete'],
  ['pt-BR', 'Dias de mau tempo', ''],
  ['pt-BR', 'Estação elevatória', ''],
  ['ko', '석공사', 'masonry'],
  ['ko', '3월 하순 공종 회의', ''],
  ['nl', 'Levering door aannemer', ''],
  ['nl', 'Binnendeuren afhangen', 'doors'],
  ['fr', 'Réservations pour plomberie', 'plumbing'],
  ['es', 'INSTALACION ELECTRICA', 'electrical'],
  ['pt-BR', 'Concretagem da laje', 'concrete'],
  ['it', 'Posa massetti', 'flooring'],
  ['pl', 'Montaż blachy trapezowej', 'steel'],
  ['tr', 'KALIP İŞLERİ', 'concrete'],
  ['ru', 'Монтаж пожарной сигнализации', 'electrical fire'],
  ['ar', 'أعمال الخرسانة المسلحة', 'concrete'],
  ['hi', 'दीवारों की पुताई', 'painting'],
  ['zh-Hans', '二层电缆敷设', 'electrical'],
  ['zh-Hans', '电梯井钢筋绑扎', 'concrete'],
  ['ja', '2階HVAC試運転', 'hvac'],
  ['ja', '基礎ｺﾝｸﾘｰﾄ打設', 'concrete'],
  ['ko', '지하층철근배근', 'concrete'],
  ['en', 'Storm drain and catch basins, east lot', 'utilities'],
  ['en', 'Sanitary sewer to street', 'utilities'],
  ['en', 'Tie in water main', 'utilities'],
  ['en', 'Site water', 'utilities'],
  ['en', 'Wet utilities', 'utilities'],
  ['en', 'Relocate utilities', 'electrical utilities'],
  ['en', 'Dry utilities', 'electrical'],
  ['en', 'Set electrical manhole', 'electrical'],
  ['en', 'Underground plumbing', 'plumbing'],
  ['en', 'Under-slab utilities', 'electrical plumbing'],
  ['en', 'Roof drains', 'plumbing'],
  ['en', 'Sanitary stacks', 'plumbing'],
  ['en', 'Level 2 drainage', 'plumbing'],
  ['en', 'Hot water lines', 'plumbing'],
  ['en', 'Delivery to site sanitary ware', 'plumbing'],
  ['es', 'Alcantarillado sanitario', 'utilities'],
  ['es', 'Aparatos sanitarios', 'plumbing'],
  ['pt-BR', 'Rede de esgoto', 'utilities'],
  ['pt-BR', 'Prumadas de esgoto', 'plumbing'],
  ['fr', 'Pose des regards', 'utilities'],
  ['it', 'Fognatura esterna', 'utilities'],
  ['de', 'Schmutzwasserkanal verlegen', 'utilities'],
  ['de', 'Grundleitungen verlegen', 'plumbing'],
  ['nl', 'Buitenriolering', 'utilities'],
  ['nl', 'Binnenriolering', 'plumbing'],
  ['pl', 'Kanalizacja deszczowa', 'utilities'],
  ['tr', 'Yağmur suyu hattı', 'utilities'],
  ['ru', 'Наружная канализация', 'utilities'],
  ['ru', 'Внутренняя канализация', 'plumbing'],
  ['ar', 'تنفيذ شبكة الصرف الصحي', 'utilities'],
  ['hi', 'मैनहोल निर्माण', 'utilities'],
  ['ja', '屋外給排水工事', 'utilities'],
  ['ko', '우수관로 매설', 'utilities'],
  ['zh-Hans', '室外排水施工', 'utilities'],
  ['zh-Hans', '室内排水施工', 'plumbing'],
])('in %s, "%s" is %s', async (language, name, expected) => {
  expect(tradesIn(await jobOf([name]), { language })).toEqual([expected]);
});

test("a name that names no trade takes its branch's, but never that of the job's one top branch", async () => {
  const job = await project({
    wbs: [
      node('top', 'Steel mill'),
      node('e', 'Electrical', 'top'),
      node('l', 'Level 1', 'e'),
      node('y', 'Yard', 'top'),
    ],
    activities: [
      activity('A', { name: 'First fix', wbsId: 'l' }),
      activity('B', { name: 'Paint panels', wbsId: 'l' }),
      activity('C', { name: 'Tidy up', wbsId: 'y' }),
    ],
  });
  expect(tradesIn(job)).toEqual(['electrical', 'painting', '']);
});

test.each([
  ['en', 'Electrical Room', 'Slab', 'concrete'],
  ['en', 'Electrical Room', 'Tidy up', ''],
  ['en', 'Electrical', 'Rough-in', 'electrical'],
  ['en', 'Generator Building', 'Slab', 'concrete electrical'],
  ['en', 'Generator Building', 'Pour slab', 'concrete'],
  ['en', 'Wet utilities', 'Domestic water', 'utilities'],
  ['en', 'Plumbing', 'Domestic water', 'plumbing'],
  ['en', 'Plumbing', 'Water lines', 'plumbing'],
  ['es', 'Zapatas', 'Solado e=10 cm', 'concrete flooring'],
  ['es', 'Zapatas', 'Solado para zapatas aisladas', 'concrete'],
  ['es', 'Obras de concreto simple', 'Solados', 'concrete'],
  ['es', 'Acabados', 'Solado de gres en baños', 'flooring'],
  ['es', 'Sótano', 'Placa de contrapiso eje 4', 'concrete'],
  ['es', 'Acabados', 'Contrapiso de dormitorios', 'flooring'],
  ['es', 'Concreto armado', 'Acero, tercer nivel', 'concrete'],
  ['es', 'Estructura metálica', 'Acero, tercer nivel', 'steel'],
  ['es', 'Torre', 'Acero de columnas', 'concrete'],
  ['es', 'Bodega', 'Vigas de acero', 'steel'],
  ['es', 'Bodega', 'Montaje de vigas', 'steel'],
  ['es', 'Bodega', 'Instalación de pilares eje B', 'steel'],
  ['es', 'Bodega', 'Montaje de vigas prefabricadas', 'concrete'],
  ['es', 'Preliminares', 'Instalaciones temporales', ''],
  ['es', 'Preliminares', 'Cerramiento provisional', ''],
  ['es', 'Torre', 'Instalaciones planta 2', 'electrical hvac plumbing'],
  ['pt-BR', 'Térreo', 'Laje de contrapiso', 'concrete'],
  ['pt-BR', 'Concreto armado', 'Aço do 2º pavimento', 'concrete'],
  ['pt-BR', 'Galpão', 'Vigas de aço', 'steel'],
  ['pt-BR', 'Galpão', 'Montagem dos pilares', 'steel'],
  ['pt-BR', 'Canteiro', 'Instalações provisórias', ''],
  ['fr', 'Sous-sol', 'Chape de propreté', 'concrete'],
  ['fr', 'Béton armé', 'Aciers du R+1', 'concrete'],
  ['fr', 'Halle', 'Poutres métalliques', 'steel'],
  ['fr', 'Halle', 'Levage des poteaux', 'steel'],
  ['fr', 'Préparation', 'Sanitaires de chantier', ''],
  ['it', 'Interrato', 'Sottofondo di fondazione', 'concrete'],
  ['it', 'Cemento armato', 'Acciaio primo piano', 'concrete'],
  ['it', 'Capannone', 'Travi in acciaio', 'steel'],
  ['it', 'Capannone', 'Montaggio pilastri', 'steel'],
  ['it', 'Avvio', 'Impianti di cantiere', ''],
])('in %s, under the branch "%s", "%s" is %s', async (language, branch, name, expected) => {
  const job = await project({
    wbs: [node('b', branch), node('y', 'Yard')],
    activities: [activity('A', { name, wbsId: 'b' })],
  });
  expect(tradesIn(job, { language })).toEqual([expected]);
});

test.each(LANGUAGES)(
  'the list for %s names each trade, and each of its words finds its own trade',
  async (language) => {
    const { trades } = WORD_LISTS[language];
    expect(Object.keys(trades)).toEqual(COMMON_TRADES);
    expect(new Set(COMMON_TRADES.map((id) => trades[id].name)).size).toBe(17);
    for (const id of COMMON_TRADES) {
      const words = splitList(trades[id].words);
      const found = tradesIn(await jobOf(words), { language });
      expect(words.length).toBeGreaterThan(1);
      expect(words.filter((_, index) => !found[index].split(' ').includes(id))).toEqual([]);
    }
  },
);

describe('corrections', () => {
  const NAMES = ['Pull cable', 'Set TX', 'Install duct bank', 'Erect scaffolding'];
  const electrical = editOf([], 'electrical');

  test('add and remove words, and a word that is put back is as it was', async () => {
    const job = await jobOf(NAMES);
    const edit = withWordRemoved(withWordAdded(electrical, 'tx'), 'duct bank');
    expect(tradesIn(job, { edits: [edit] }).slice(0, 3)).toEqual(['electrical', 'electrical', '']);
    expect(wordsOfTrade(job, 'electrical', { ...NO_FILTER, edits: [edit] }).inUse).toEqual([
      { word: 'tx', isOn: true },
      { word: 'cabl', isOn: true },
      { word: 'duct bank', isOn: false },
    ]);
    expect(withWordRemoved(withWordAdded(edit, 'duct bank'), 'tx')).toEqual(electrical);
  });

  test("a trade of one's own takes nothing from the others, and its words are plain text", async () => {
    const edit = ['scaff', 'pull cable', '(.*'].reduce(withWordAdded, editOf([], ownTrade('Riggers')));
    const [cable, transformer, , scaffold] = tradesIn(await jobOf(NAMES), { edits: [edit] });
    expect([cable, transformer]).toEqual(['electrical own:Riggers', '']);
    expect(scaffold).toContain('own:Riggers');
  });

  test('tick single activities in and out, and a second tap leaves no tick', async () => {
    const job = await jobOf(NAMES);
    const rowFinder = createRowFinder({ fileId: 'week 1', project: job });
    const toggled = (edit, index) => {
      const options = {
        ...DEFAULT_VIEW,
        referenceDay: 0,
        today: 0,
        filter: { ...NO_FILTER, rowFinder, edits: [edit] },
      };
      return withActivityToggled(rowFinder, edit, job.activities[index], matchesOfTrade(job, 'electrical', options));
    };
    const edit = [0, 1].reduce(toggled, electrical);
    expect(tradesIn(job, { rowFinder, edits: [edit] }).slice(0, 2)).toEqual(['', 'electrical']);
    expect([1, 0].reduce(toggled, edit)).toEqual(electrical);
  });
});
