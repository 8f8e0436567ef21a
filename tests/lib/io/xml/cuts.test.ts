import * as fc from 'fast-check';

import { Pacer } from '@/lib/io/pacer';
import { readXml } from '@/lib/io/xml/read-xml';
import { element, record } from '@/lib/io/xml/shape';
import { chunkedSource, ROOT } from '@/tests/builders/xml';

const PART = element(['Id', 'Name']);
const ROW = element(
  ['Id', 'Name', 'Names', 'Flag'],
  { Part: PART, Box: element(['Flag'], { Part: PART }) },
  { Flag: '0' },
);
/** Enough for batches to end at many places. */
const ROUNDS = 60;
const NEEDED_IDS = ['0', '00', 'a'];

async function rowsOf(inner, sizes = [1e6], prefix = '') {
  const rows = [];
  const warnings = { unreadableValues: 0, assumedEncoding: null };
  const gaps = [];
  const neededIf = { name: 'Id', pattern: '0+|a' };
  const Gap = record({ ...PART, neededIf }, (gap) => NEEDED_IDS.includes(gap.Id) && gaps.push(gap));
  const Row = record({ ...ROW, children: { ...ROW.children, Gap } }, (row) =>
    rows.push(gaps.length > 0 ? { ...row, Gap: gaps.splice(0) } : row),
  );
  const root = element([], { Row });
  const source = chunkedSource(`<${prefix}Root>${inner}</${prefix}Root>`, sizes);
  await readXml(source, { pacer: new Pacer({ sliceMs: Infinity }), encoding: null, warnings }, ROOT, root);
  return rows;
}

/** Markup, and what it reads as. */
const texts = fc.constantFrom(
  ...['0', '00', '7', '-1.5', '1234567890123456', 'a', 'é b', '2026-03-02T08:00:00', ''].map((text) => [text, text]),
  [' 0\n', '0'],
  ['&#48;', '0'],
  ['&#32;', ''],
  ['a &amp; b', 'a & b'],
  ['<![CDATA[</Name>]]>', '</Name>'],
  ['0<!-- <Id>9</Id> -->', '0'],
  ['<b>0</b>0', '00'],
);
const spellings = fc.record({
  attributes: fc.oneof({ weight: 8, arbitrary: fc.constant('') }, fc.constantFrom(' ', ' a=">"')),
  empty: fc.constantFrom(null, '/>', ' />', ' xsi:nil="true" />'),
  after: fc.oneof({ weight: 8, arbitrary: fc.constantFrom('', '\r\n\t') }, fc.constantFrom('<!--<Id>9</Id>-->', 'x')),
});
const leaves = fc.record({
  name: fc.constantFrom('Id', 'Name', 'Names', 'Flag', 'Cost', 'Part', 'a.b'),
  text: texts,
  spelling: spellings,
});
const groupsOf = (children, name = fc.constantFrom('Part', 'Box', 'Gap', 'Cost', 'Row')) =>
  fc.record({ name, children: fc.array(children, { maxLength: 8 }), spelling: spellings });
const nodes = fc.oneof(leaves, leaves, groupsOf(leaves), groupsOf(fc.oneof(leaves, groupsOf(leaves))));

function written({ name, text, children, spelling: { attributes, empty, after } }, prefix) {
  const content = text ? text[0] : children.map((child) => written(child, prefix)).join('');
  if (content === '' && empty) return `<${prefix}${name}${empty}${after}`;
  return `<${prefix}${name}${attributes}>${content}</${prefix}${name}>${after}`;
}

function expected({ children = [] }, shape) {
  const values = {};
  for (const child of children) {
    const { name } = child;
    const text = shape.texts.includes(name) ? child.text[1] : '';
    if (text !== '' && text !== shape.defaults[name]) values[name] = text;
    const innerShape = shape === ROW && name === 'Gap' ? PART : shape.children[name];
    const inner = innerShape ? expected(child, innerShape) : {};
    const isKept = name === 'Gap' ? NEEDED_IDS.includes(inner.Id) : Object.keys(inner).length > 0;
    if (isKept) (values[name] ??= []).push(inner);
  }
  return values;
}

test('repeated records read as they are written, in any order, spelling and chunks', async () => {
  const property = fc.asyncProperty(
    fc.array(groupsOf(nodes, fc.constant('Row')), { minLength: 1, maxLength: 8 }),
    fc.constantFrom('', 'p:', 'my-n.s:', 'é:'),
    fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1, maxLength: 5 }),
    async (rows, prefix, sizes) => {
      const all = Array(ROUNDS).fill(rows).flat();
      const inner = all.map((row) => written(row, prefix)).join('');
      const read = await rowsOf(inner, sizes, prefix);
      expect(JSON.stringify(read, sorted)).toBe(
        JSON.stringify(
          all.map((row) => expected(row, ROW)),
          sorted,
        ),
      );
    },
  );
  await fc.assert(property, { seed: 18, numRuns: 150 });
});

function sorted(_, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;
}

const FAMILIAR = '<Row><Id>1</Id><Cost>2</Cost><Gap><Id>5</Id></Gap><Extra><Id>3</Id></Extra></Row>'.repeat(200);

test.each([
  '<Row><Id>1</Cost></Row>',
  '<Row><Cost>2</Id></Row>',
  '<Row><Cost>2</Row>',
  '<Row><Gap><Id>5</Id></Extra></Row>',
  '<Row><Extra><Id>3</Extra></Row>',
  '<Row><Extra><Id>3</Id></Extra></Gap>',
  '<Row><Cost>1 < 2</Cost></Row>',
])('%s is damaged, also after many sound records', (row) =>
  expect(rowsOf(FAMILIAR + row)).rejects.toMatchObject({ reason: 'damaged' }),
);

test('a record with more leaves than one match takes is read whole', async () => {
  const leaves = '<constructor>1</constructor>'.repeat(450);
  const rows = await rowsOf(`<Row><Id>1</Id>${leaves}<Name>a</Name><Gap>${leaves}<Id>a</Id></Gap>${leaves}</Row>`);
  expect(rows).toEqual([{ Id: '1', Name: 'a', Gap: [{ Id: 'a' }] }]);
});
