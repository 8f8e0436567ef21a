import { XMLParser } from 'fast-xml-parser';

import { memorySource } from '@/lib/io/byte-source';
import { MAX_NESTING, MAX_RECORD_BYTES, MEGABYTE } from '@/lib/io/limits';
import { Pacer } from '@/lib/io/pacer';
import { readXml } from '@/lib/io/xml/read-xml';
import { element, record } from '@/lib/io/xml/shape';
import { chunkedSource } from '@/tests/builders/xml';

const ROW = element(['@kind', 'Name', 'Flag'], { Part: element(['Size']) }, { Flag: '0' });

async function rowsFrom(source) {
  const rows = [];
  const warnings = { unreadableValues: 0, assumedEncoding: null };
  const root = element([], { Row: record(ROW, (row) => rows.push(row)) });
  await readXml(source, { pacer: new Pacer({ sliceMs: Infinity }), encoding: null, warnings }, 'Root', root);
  return rows;
}

const rowsOfFile = (xml) => rowsFrom(memorySource('file', Uint8Array.from(Buffer.from(xml))));
const rowsOf = (inner) => rowsOfFile(`<Root>${inner}</Root>`);
const nameIn = async (markup) => (await rowsOf(`<Row><Name>${markup}</Name></Row>`))[0].Name;
const nested = (depth) => '<x>'.repeat(depth) + '</x>'.repeat(depth);

afterEach(() => jest.restoreAllMocks());

describe('cutting', () => {
  test('keeps what the shape names, by path', async () => {
    const rows = await rowsOf(`
      <Other><Row><Name>index</Name></Row></Other>
      <Row kind='a > b'>
        <Names>no</Names><Name>yes</Name><Extra><Name>no</Name><Deep><Row/></Deep></Extra>
        <Part><Size>1</Size><Name>no</Name></Part><Part/><Part><Size>2</Size></Part>
      </Row>
      <Row/>`);
    expect(rows).toEqual([{ '@kind': 'a > b', Name: 'yes', Part: [{ Size: '1' }, { Size: '2' }] }, {}]);
  });

  test.each(['<Name/>', '<Name></Name>', '<Name> </Name>', '<Name xsi:nil="true" />', '<Flag>0</Flag>'])(
    '%s is absent',
    async (markup) => expect(await rowsOf(`<Row>${markup}</Row>`)).toEqual([{}]),
  );

  test('the library sees each kept text once, and nothing else', async () => {
    const parse = jest.spyOn(XMLParser.prototype, 'parse');
    const row = '<Row><Name lang="en">a</Name><Flag>0</Flag><Cost>9</Cost><Part><Size>1</Size><Cost/></Part></Row>';
    expect(await rowsOf(row.repeat(3))).toEqual(Array(3).fill({ Name: 'a', Part: [{ Size: '1' }] }));
    expect(parse.mock.calls).toEqual([['<t><![CDATA[a]]><![CDATA[1]]></t>']]);
  });

  test('many different values all arrive, in small calls of the library', async () => {
    const parse = jest.spyOn(XMLParser.prototype, 'parse');
    const names = Array.from({ length: 25_000 }, (_, index) => String(index % 21_000));
    const rows = await rowsOf(names.map((name) => `<Row><Name>${name}</Name></Row>`).join(''));
    expect(rows.map((row) => row.Name)).toEqual(names);
    expect(Math.max(...parse.mock.calls.map(([xml]) => xml.length))).toBeLessThan(16 * 1024);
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

  test('long text with bare angle brackets reaches the library in short runs', async () => {
    const parse = jest.spyOn(XMLParser.prototype, 'parse');
    expect(await nameIn('&lt;p>'.repeat(20_000))).toBe('<p>'.repeat(20_000));
    const runs = parse.mock.calls[0][0].split('<');
    expect(Math.max(...runs.map((run) => run.length))).toBeLessThan(5000);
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
    ['<Other/>', 'otherXml'],
    ['<?xml version="1.0" encoding="ISO-2022-JP"?><Root/>', 'codePage'],
    ['<?xml version="1.0" encoding="IBM037"?><Root><Row><Name>é</Name></Row></Root>', 'codePage'],
  ])('%s is %s', (xml, reason) => expect(rowsOfFile(xml)).rejects.toMatchObject({ code: 'UNREADABLE', reason }));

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
