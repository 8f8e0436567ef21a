import * as fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';

import { memorySource } from '@/lib/io/byte-source';
import { MAX_NESTING, MAX_RECORD_BYTES, MEGABYTE } from '@/lib/io/limits';
import { Pacer } from '@/lib/io/pacer';
import { readXml } from '@/lib/io/xml/read-xml';
import { element, record } from '@/lib/io/xml/shape';
import { chunkedSource, ROOT } from '@/tests/builders/xml';

const ROW = element(['@kind', 'Name', 'Flag'], { Part: element(['Size']) }, { Flag: '0' });

async function rowsFrom(source) {
  const rows = [];
  const warnings = { unreadableValues: 0, assumedEncoding: null };
  const root = element([], { Row: record(ROW, (row) => rows.push(row)) });
  await readXml(source, { pacer: new Pacer({ sliceMs: Infinity }), encoding: null, warnings }, ROOT, root);
  return rows;
}

const rowsOfFile = (xml) => rowsFrom(memorySource('file', Uint8Array.from(Buffer.from(xml))));
const rowsOf = (inner) => rowsOfFile(`<Root>${inner}</Root>`);
const nameIn = async (markup) => (await rowsOf(`<Row><Name>${markup}</Name></Row>`))[0].Name;
const nested = (depth) => '<x>'.repeat(depth) + '</x>'.repeat(depth);

const longestCall = (parse) => Math.max(...parse.mock.calls.map(([xml]) => xml.length));

afterEach(() => jest.restoreAllMocks());

describe('cutting', () => {
  test('keeps what the shape names, by path', async () => {
    const rows = await rowsOf(`
      <Other><Row><Name>index</Name></Row></Other>
      <Row kind='a > b'>
        <Names>no</Names><Name>yes</Name><Extra><Name>no</Name><Deep><Row/></Deep></Extra>
        <Part><Size>1</Size><Name>no</Name></Part><Part/><Part><Size>2</Size></Part>
      </Row>
      <Row/><Row kind="c"/>`);
    expect(rows).toEqual([
      { '@kind': 'a > b', Name: 'yes', Part: [{ Size: '1' }, { Size: '2' }] },
      {},
      { '@kind': 'c' },
    ]);
  });

  test.each(['<Name/>', '<Name></Name>', '<Name> </Name>', '<Name xsi:nil="true" />', '<Flag>0</Flag>'])(
    '%s is absent',
    async (markup) => expect(await rowsOf(`<Row>${markup}</Row>`)).toEqual([{}]),
  );

  test('the library parses all that is kept of each record, and nothing else', async () => {
    const parse = jest.spyOn(XMLParser.prototype, 'parse');
    const row = '<Row kind="b"><Name>&lt;</Name><Flag>0</Flag><Cost>9</Cost><Part><Size>1</Size><Cost/></Part></Row>';
    const kept = '<Row kind="b" ><Name>&lt;</Name><Part><Size>1</Size></Part></Row>';
    expect(await rowsOf(row.repeat(3))).toEqual(Array(3).fill({ '@kind': 'b', Name: '<', Part: [{ Size: '1' }] }));
    expect(parse.mock.calls).toEqual([[`<Root>${kept.repeat(3)}</Root>`]]);
  });

  test("values come from the library's result alone", async () => {
    const other = '<Root><Row><Flag>7</Flag></Row></Root>';
    const result = new XMLParser({ preserveOrder: true, parseTagValue: false }).parse(other);
    jest.spyOn(XMLParser.prototype, 'parse').mockReturnValue(result);
    expect(await rowsOf('<Row><Name>a</Name><Flag>1</Flag></Row>')).toEqual([{ Flag: '7' }]);
  });

  test('many different values all arrive, in small calls of the library', async () => {
    const parse = jest.spyOn(XMLParser.prototype, 'parse');
    const names = Array.from({ length: 25_000 }, (_, index) => String(index % 21_000));
    const rows = await rowsOf(names.map((name) => `<Row><Name>${name}</Name></Row>`).join(''));
    expect(rows.map((row) => row.Name)).toEqual(names);
    expect(longestCall(parse)).toBeLessThan(17 * 1024);
    expect(parse.mock.calls.every(([xml]) => xml.endsWith('</Row></Root>'))).toBe(true);
  });

  test('tags inside comments, CDATA and processing instructions are not tags', async () => {
    const fake = '</Row><Row><Name>no</Name>';
    const xml = `<Root><Row><!--${fake}--><x><![CDATA[${fake}]]></x><?p "${fake}?><Name>yes</Name></Row></Root>`;
    for (const size of [1, 7, 1000]) expect(await rowsFrom(chunkedSource(xml, [size]))).toEqual([{ Name: 'yes' }]);
  });

  test('prefixes may differ from element to element', async () => {
    const xml = '<a:Root><a:Row><b.c:Name>1</b.c:Name><a:Flag>1</a:Flag></a:Row><Row><Name>2</Name></Row></a:Root>';
    expect(await rowsOfFile(xml)).toEqual([{ Name: '1', Flag: '1' }, { Name: '2' }]);
  });

  test.each([
    ['<Root xmlns="urn:a">', '<x:Name xmlns:x="urn:b">no</x:Name>', 'yes'],
    ['<Root>', "<Name a='xmlns=\"\"' xmlns = 'urn:b'>no</Name>", 'yes'],
    ['<Root xmlns:x="urn:b">', '<x:Name>no</x:Name><x:Part><Size>1</Size></x:Part>', 'yes'],
    ['<Root xmlns="urn:a" xmlns:x="urn:b">', '<x:Name xmlns:x="urn:a">own</x:Name><x:Name>no</x:Name>', 'own'],
    ['<Root xmlns="urn:a">', '<Name xmlns="">own</Name>', 'own'],
    ['<Root>', '<Name xmlns="urn:own/2">own</Name>', 'own'],
  ])('in %s, the namespace decides what %s is', async (root, more, Name) => {
    expect(await rowsOfFile(`${root}<Row><Name>yes</Name>${more}</Row></Root>`)).toEqual([{ Name }]);
  });

  test('a prefix that an element binds anew is foreign inside it', async () => {
    const row = '<b:Row xmlns:b="urn:a" xmlns="urn:b"><b:Name>yes</b:Name><Name>no</Name></b:Row>';
    expect(await rowsOfFile(`<Root xmlns="urn:a">${row}</Root>`)).toMatchObject([{ Name: 'yes' }]);
  });
});

describe('text', () => {
  test.each([
    ['0010', '0010'],
    ['&amp;lt; &quot;&#233;&#x1F6A7;&quot;', '&lt; "é🚧"'],
    ['a <![CDATA[<b> &amp;]]> c', 'a <b> &amp; c'],
    ['a <!-- note -->b<?p?>', 'a b'],
    ['\r\n  a\r\nb\rc  ', 'a\nb\nc'],
    ['a\0\x0B\x1F\uFFFF&#0;&#x1B;&#xFFFE;&#xD800;b', 'ab'],
    ['Doors & frames', 'Doors & frames'],
    ['<p>Keep <b>dry</b></p>', 'Keep dry'],
  ])('%j reads %j', async (markup, text) => expect(await nameIn(markup)).toBe(text));

  test('long text is whole, wherever its references and line ends fall', async () => {
    for (let lead = 4085; lead <= 4097; lead++) {
      const start = 'x'.repeat(lead);
      const markup = `${start}&#x1F6A7;>${start}\r\n]]>${start}]]<![CDATA[${start}&lt;]]>${'&lt;'.repeat(3000)}`;
      expect(await nameIn(markup)).toBe(`${start}🚧>${start}\n]]>${start}]]${start}&lt;${'<'.repeat(3000)}`);
    }
  });

  test('letters and references are whole across every cut: of chunks, of runs and of batches', async () => {
    const spellings = fc.constantFrom(
      ...['é', '鉄', '🚧', ';', '#', 'x'].map((text) => [text, text]),
      ...[
        ['&amp;', '&'],
        ['&#233;', 'é'],
        ['&#x1F6A7;', '🚧'],
        ['\r\n', '\n'],
        ['<![CDATA[я&lt;]]>', 'я&lt;'],
        ['<!--я-->', ''],
      ],
    );
    const property = fc.asyncProperty(
      fc.array(spellings, { minLength: 1, maxLength: 6 }),
      fc.nat(40),
      fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 1, maxLength: 5 }),
      fc.constantFrom('utf8', 'utf16le'),
      async (unit, lead, sizes, encoding) => {
        const [markup, text] = [0, 1].map(
          (side) =>
            `${'x'.repeat(lead)}(${unit
              .map((pair) => pair[side])
              .join('')
              .repeat(30_000 / unit.length)})`,
        );
        const bytes = Buffer.from(`<Root>${`<Row><Name>${markup}</Name></Row>`.repeat(2)}</Root>`, encoding);
        const rows = await rowsFrom(chunkedSource(bytes, [...sizes, 3001]));
        expect(rows.map(({ Name }) => Name === text)).toEqual([true, true]);
      },
    );
    await fc.assert(property, { seed: 26, numRuns: 60 });
  });

  test('a long record reaches the library in short calls', async () => {
    const parse = jest.spyOn(XMLParser.prototype, 'parse');
    const [row] = await rowsOf(
      `<Row><Name>${'&lt;p>'.repeat(20_000)}</Name>${'<Part><Size>1</Size></Part>'.repeat(5000)}</Row>`,
    );
    expect(row).toEqual({ Name: '<p>'.repeat(20_000), Part: Array(5000).fill({ Size: '1' }) });
    expect(longestCall(parse)).toBeLessThan(32 * 1024);
  });

  test('no entity of a DTD is expanded', async () => {
    const doctype = `<!DOCTYPE Root SYSTEM "root.dtd" [
      <!-- it's ]> not over --> <!ENTITY a "<Row>]>"> <!ENTITY b "&a;&a;"> <!ENTITY c SYSTEM 'other.txt'>
    ]>`;
    const xml = `${doctype}<Root>&a;<Row><Name>&b;&c;</Name></Row></Root>`;
    for (const size of [1, 1000]) expect(await rowsFrom(chunkedSource(xml, [size]))).toEqual([{ Name: '&b;&c;' }]);
  });

  test.each(['March update\n', 'Rev <B> & <C>, é\r\n\r\nSecond line\r  '])(
    '%j above the XML is a title',
    async (title) => {
      const xml = '<?xml version="1.0" encoding="windows-1252"?><Root><Row><Name>é</Name></Row></Root>';
      const bytes = Buffer.from(title + xml, 'latin1');
      for (const size of [1, 1000]) expect(await rowsFrom(chunkedSource(bytes, [size]))).toEqual([{ Name: 'é' }]);
    },
  );

  test('a picture of any size is dropped from its text', async () => {
    const data = `${'QUJD'.repeat(19)}&#13;\n`.repeat(MAX_RECORD_BYTES / 70);
    const name = await nameIn(`a&lt;img src="data:image/png;base64,${data}=="&gt;b`);
    expect(name).toBe('a<img src="data:image/png;base64,">b');
  });

  test('padding after the root is ignored', async () => {
    expect(await rowsOfFile('<Root><Row/></Root>\r\n<!-- end -->\x1A\0\0')).toEqual([{}]);
  });
});

describe('refusals', () => {
  test.each([
    ['<Root><Row></Row>', 'cutShort'],
    ['<Root></Root', 'cutShort'],
    ['<Root><!-- </Root>', 'cutShort'],
    ['<Root><Row><Name>a</Flag></Row></Root>', 'damaged'],
    ['<Root><x><y></x></y></Root>', 'damaged'],
    ['<Root><Row><Name>a < b</Name></Row></Root>', 'damaged'],
    ['<Root><!DOCTYPE x></Root>', 'damaged'],
    ['<Root></Root><Root></Root>', 'damaged'],
    [`<${'p'.repeat(101)}:Root/>`, 'damaged'],
    ['<Other/>', 'otherXml'],
    ['<?xml version="1.0" encoding="ISO-2022-JP"?><Root/>', 'codePage'],
    ['<?xml version="1.0" encoding="IBM037"?><Root><Row><Name>é</Name></Row></Root>', 'codePage'],
  ])('%s is %s', (xml, reason) => expect(rowsOfFile(xml)).rejects.toMatchObject({ code: 'UNREADABLE', reason }));

  test('a CDATA section that does not end once it is decoded is damage', async () => {
    const xml = '<?xml version="1.0" encoding="Shift_JIS"?><Root><Row><Name><![CDATA[\x83]]></Name></Row></Root>';
    await expect(rowsOfFile(Buffer.from(xml, 'latin1'))).rejects.toMatchObject({ reason: 'damaged' });
  });

  test('nesting ends at the limit, in cut elements too', async () => {
    expect(await rowsOf(nested(MAX_NESTING - 1))).toEqual([]);
    await expect(rowsOf(nested(MAX_NESTING))).rejects.toMatchObject({ reason: 'nestedTooDeep' });
    await expect(nameIn(nested(MAX_NESTING))).rejects.toMatchObject({ reason: 'nestedTooDeep' });
  });

  test('a kept record has a size limit, and cut text has none', async () => {
    const text = 'x'.repeat(MAX_RECORD_BYTES + MEGABYTE);
    const tooLarge = { code: 'TOO_LARGE' };
    await expect(nameIn(text)).rejects.toMatchObject(tooLarge);
    await expect(rowsOf(`<!--${text}-->`)).rejects.toMatchObject(tooLarge);
    await expect(rowsOf(`<Row>${'<Part><Size>1</Size></Part>'.repeat(100_001)}</Row>`)).rejects.toMatchObject(tooLarge);
    expect(await rowsOf(`<Row><Picture>${text}</Picture></Row>`)).toEqual([{}]);
  });
});
