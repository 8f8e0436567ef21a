import { Pacer } from '@/lib/io/pacer';
import { CodePageWriter } from '@/lib/writing/code-page-writer';
import { LossReport } from '@/lib/writing/losses';
import { project } from '@/tests/builders/model';

async function encode(lines) {
  const writer = new CodePageWriter();
  lines.forEach((line) => writer.line(line));
  const losses = new LossReport(await project());
  const [header, ...chunks] = await writer.encode((label) => [label], losses, new Pacer());
  const label = Buffer.from(header).toString().trim();
  const text = new TextDecoder(label).decode(Buffer.concat(chunks));
  return { label, text, chunkCount: chunks.length, losses: losses.list() };
}

test.each([
  ['Балка 200×400', 'windows-1251', 'Балка 200?400'],
  ['Hormigón ≥ 30 MPa, 2×', 'windows-1252', 'Hormigón ? 30 MPa, 2×'],
  ['Slope ≥ 2% → drain №4', 'windows-1252', 'Slope ? 2% ? drain ?4'],
  ['Rebar Φ16, ΔT', 'windows-1252', 'Rebar ?16, ?T'],
  ['Σκυρόδεμα ≥ C25', 'windows-1253', 'Σκυρόδεμα ? C25'],
  ['Ściany żelbetowe', 'windows-1250', 'Ściany żelbetowe'],
  ['Kalıp işçiliği', 'windows-1254', 'Kalıp işçiliği'],
  ['Кладка стен 柱', 'windows-1251', 'Кладка стен ?'],
  ['混凝土浇筑 ≥ C30 Ж', 'gbk', '混凝土浇筑 ≥ C30 Ж'],
  ['コンクリート工事 2×', 'shift_jis', 'コンクリート工事 2×'],
  ['콘크리트 打設', 'euc-kr', '콘크리트 打設'],
  ['Đổ bê tông', 'windows-1258', 'Đô\u0309 bê tông'],
  ['Be\u0301ton', 'windows-1252', 'Béton'],
])('writes %s in %s', async (name, label, text) => {
  expect(await encode([name])).toMatchObject({ label, text: `${text}\r\n` });
});

test('counts each lost character, and shows which they are', async () => {
  expect((await encode(['Бетон 2×3×4', '🏗'])).losses).toEqual([
    { kind: 'characters', count: 3, details: { encoding: 'windows-1251', examples: '× 🏗' } },
  ]);
});

test('a long text comes in several chunks, and whole', async () => {
  const { text, chunkCount, losses } = await encode(Array(20_000).fill('Café'));
  expect([text, losses]).toEqual(['Café\r\n'.repeat(20_000), []]);
  expect(chunkCount).toBeGreaterThan(1);
});
