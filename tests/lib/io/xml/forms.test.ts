import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import * as fc from 'fast-check';

import { readSchedule } from '@/lib/formats/parse';
import { CancelledError } from '@/lib/io/pacer';
import { sampleMspdi } from '@/tests/builders/mspdi';
import { samplePmxml } from '@/tests/builders/pmxml';
import { read } from '@/tests/builders/read';
import { chunkedSource } from '@/tests/builders/xml';

const RUNS = { seed: 4, numRuns: 60 };
const NAME = 'Béton 鉄筋 🚧';

const cycle = (arbitrary) => fc.array(arbitrary, { minLength: 1, maxLength: 7 });
const inTurn = (items) => {
  let turn = 0;
  return () => items[turn++ % items.length];
};

const ASIDES = ['<!-- <Name>no</Name> -->', '<?note "<Task>?>', ''];
const forms = fc.record({
  prefix: fc.constantFrom('', 'p:', 'my-ns:'),
  gaps: cycle(fc.constantFrom('\n  ', '\r\n\r\n\t', '\r', '\0', ...ASIDES)),
  attributes: cycle(fc.constantFrom('', '', ' ', ' a="/>"', "\r\n b = '\"'")),
  texts: cycle(
    fc.constantFrom(
      (text) => text,
      (text) => `\n ${text}\t`,
      (text) => (text.includes('&') ? text : `<![CDATA[${text}]]>`),
      (text) => `&#${text.charCodeAt(0)};${text.slice(1)}`.replace('&#38;', '&'),
      (text) => `${text}\x0B&#x1F;`,
      ...ASIDES.map((aside) => (text) => text.replace(/^\w/, `$&${aside}`)),
    ),
  ),
  save: fc.constantFrom(
    (xml) => Buffer.from(xml),
    (xml) => Buffer.from(`\uFEFF${xml}`),
    (xml) => Buffer.from(xml.replace('UTF-8', 'utf-16')),
    (xml) => Buffer.from(xml.replace(/<\?xml.*?\?>/, '\n<!-- exported -->').replace(/ xmlns\S*?=".*?"/g, '')),
    (xml) => Buffer.from(`\uFEFF${xml}`, 'utf16le'),
    (xml) => Buffer.from(`\uFEFF${xml}`, 'utf16le').swap16(),
    (xml) => Buffer.from(xml, 'utf16le'),
  ),
});

function rewrite(xml, { prefix, gaps, attributes, texts, save }) {
  const [gap, attribute, text] = [gaps, attributes, texts].map(inTurn);
  return save(
    xml.replace(/<(\/?)(\w+)([^>]*)>([^<]*)/g, (_, slash, name, rest, content) => {
      const tag = `<${slash}${prefix}${name}${slash ? '' : attribute()}${rest}>`;
      return tag + (content ? text()(content) : gap());
    }),
  );
}

describe.each([
  ['Project XML', sampleMspdi],
  ['P6 XML', samplePmxml],
])('%s', (_, sample) => {
  const namesIn = (schedule) => schedule.projects[0].activities.map((activity) => activity.name);

  test('reads the same in any spelling and any chunks', async () => {
    const clean = await read(sample(NAME));
    expect(namesIn(clean)).toContain(NAME);
    const sizes = cycle(fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 10, max: 5000 })));
    const property = fc.asyncProperty(forms, sizes, async (form, chunkSizes) => {
      expect(await readSchedule(chunkedSource(rewrite(sample(NAME), form), chunkSizes))).toEqual(clean);
    });
    await fc.assert(property, RUNS);
  });

  test('is refused when it is cut at any point', async () => {
    const xml = sample();
    const property = fc.asyncProperty(fc.integer({ min: 60, max: xml.length - 1 }), async (length) => {
      await expect(read(xml.slice(0, length))).rejects.toMatchObject({ code: 'UNREADABLE', reason: 'cutShort' });
    });
    await fc.assert(property, RUNS);
  });

  test('can be cancelled at any point, and then does nothing more', async () => {
    const readUntil = (lastCheck) => {
      const signal = {
        checks: 0,
        get aborted() {
          return ++this.checks >= lastCheck;
        },
      };
      return { signal, result: readSchedule(chunkedSource(sample(), [200]), { signal }) };
    };
    const whole = readUntil(Infinity);
    await whole.result;
    expect(whole.signal.checks).toBeGreaterThan(sample().length / 200);
    const property = fc.asyncProperty(fc.integer({ min: 1, max: whole.signal.checks }), async (lastCheck) => {
      const { signal, result } = readUntil(lastCheck);
      await expect(result).rejects.toBeInstanceOf(CancelledError);
      expect(signal.checks).toBe(lastCheck);
    });
    await fc.assert(property, RUNS);
  });

  test.each([
    ['windows-1252', 'Béton – façade', createSinglebyteEncoder],
    ['windows-1251', 'Заливка плиты', createSinglebyteEncoder],
    ['windows-1256', 'صب الخرسانة', createSinglebyteEncoder],
    ['gbk', '浇筑楼板', createMultibyteEncoder],
    ['shift_jis', '表層の施工ゾーン', createMultibyteEncoder],
    ['euc-kr', '슬래브 타설', createMultibyteEncoder],
  ])('honours a declared %s, in any chunks', async (label, name, encoderFor) => {
    const bytes = encoderFor(label)(sample(name).replace('UTF-8', label.toUpperCase()));
    const clean = await read(sample(name));
    for (const size of [3, 100_000]) expect(await readSchedule(chunkedSource(bytes, [size]))).toEqual(clean);
  });

  test.each([
    ['cp932', 'shift_jis', '表示'],
    ['MS949', 'euc-kr', '기초'],
    ['windows-936', 'gbk', '基础'],
  ])('knows %s as %s', async (declared, label, name) => {
    const bytes = createMultibyteEncoder(label)(sample(name).replace('UTF-8', declared));
    expect(await read(bytes)).toEqual(await read(sample(name)));
  });

  test('reports bytes that are not in the declared encoding, and takes the choice of another', async () => {
    const bytes = Buffer.from(sample('Béton'), 'latin1');
    expect((await read(bytes)).warnings).toMatchObject({ unreadableValues: 1, assumedEncoding: 'utf-8' });
    const mended = await read(bytes, { encoding: 'windows-1252' });
    expect(namesIn(mended)).toContain('Béton');
    expect(mended.warnings).toMatchObject({ unreadableValues: 0, assumedEncoding: 'windows-1252' });
    await expect(read(bytes, { encoding: 'utf-16le' })).rejects.toMatchObject({ reason: 'codePage' });
  });
});
