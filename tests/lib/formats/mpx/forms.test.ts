import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import * as fc from 'fast-check';

import { readMpx } from '@/lib/formats/mpx/read';
import { sourceOverBytes } from '@/lib/io/byte-source';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { at } from '@/tests/builders/model';
import { dateText, LANGUAGES, mpx, readMpxRecords, record } from '@/tests/builders/mpx';

const SEED = 40_1998;
const UNIT_DAYS = { minute: 1 / 480, hour: 1 / 8, day: 1, week: 5, elapsedDay: 1 };
const NATIVE_NAMES = { 'windows-1252': 'Béton façade', 'windows-1251': 'Бетонные работы', gbk: '浇筑混凝土基础' };

const quantity = fc.record({
  amount: fc.integer({ min: 1, max: 400 }).map((quarters) => quarters / 4),
  unit: fc.constantFrom(...Object.keys(UNIT_DAYS)),
});
const tasks = fc.array(
  fc.record({
    name: fc.constantFrom('Dig', 'Pipe, 6" east', 'Roof; "B"', 'NA'),
    start: fc.integer({ min: at('1990-01-01'), max: at('2060-01-01') }),
    duration: quantity,
    isCritical: fc.boolean(),
    links: fc.array(
      fc.record({ type: fc.constantFrom('FS', 'SS', 'FF', 'SF'), lag: quantity, sign: fc.constantFrom(1, -1) }),
      { maxLength: 2 },
    ),
  }),
  { minLength: 1, maxLength: 5 },
);
const forms = fc.record({
  words: fc.constantFrom(...Object.values(LANGUAGES)),
  separator: fc.constantFrom(',', ';', '\t'),
  decimal: fc.constantFrom('.', ','),
  order: fc.constantFrom(0, 1, 2),
  dateMark: fc.constantFrom('/', '.', '-'),
  namesMonth: fc.boolean(),
  namesWeekday: fc.boolean(),
  shortYear: fc.boolean(),
  twelveHours: fc.boolean(),
  quoteAll: fc.boolean(),
  padding: fc.nat(3),
  title: fc.constantFrom('', 'Sent on Friday\r\n', 'MPX-export: week 9\r\n'),
  lineEnd: fc.constantFrom('\r\n', '\n', '\r', '\r\n\r\n'),
  encoding: fc.constantFrom('own', 'utf-8', 'marked utf-8', 'utf-16'),
});

function fileOf(list, form) {
  const { words, separator, decimal, encoding } = form;
  const amount = ({ amount: number, unit }) => String(number).replace('.', decimal) + words[unit];
  const link = ({ type, lag, sign }) => `1${words[type]}${sign < 0 ? '-' : '+'}${amount(lag)}`;
  const rows = [
    [10, '$', 1, 2, decimal === '.' ? ',' : '.', decimal],
    [12, form.order, 0, 480, form.dateMark, ':', 'am', 'pm'],
    [60, ...words.labels],
    [61, 1, 40, 50, 59, 82, 70],
    [70, NATIVE_NAMES[words.codePage], `1${words.day}`, words.none, words.none, words.no],
    ...list.map((task) => [
      70,
      task.name,
      amount(task.duration),
      dateText(task.start, form),
      words.none,
      task.isCritical ? words.yes : words.no,
      task.links.map(link).join(separator),
    ]),
  ];
  const records = rows.map((fields) => record([...fields, ...Array(form.padding).fill('')], separator, form.quoteAll));
  const text = form.title + mpx(records, form);
  if (encoding === 'utf-16') return Buffer.from(`\uFEFF${text}`, 'utf16le');
  if (encoding !== 'own') return Buffer.from(encoding === 'utf-8' ? text : `\uFEFF${text}`);
  return (words.codePage === 'gbk' ? createMultibyteEncoder : createSinglebyteEncoder)(words.codePage)(text);
}

/** The source gives at most `chunk` bytes a read, as a stream may. */
async function readInChunks(bytes, chunk, options = {}, ownPage = null) {
  const source = sourceOverBytes('job', bytes.length, async (position, length) =>
    Uint8Array.from(bytes.subarray(position, position + Math.min(length, chunk))),
  );
  const warnings = { unreadableValues: 0, unreadableRows: 0, mayBeIncomplete: false, assumedEncoding: null };
  const codePageOfJob = async () => ownPage;
  const [project] = await readMpx(source, { pacer: new Pacer(options), encoding: null, codePageOfJob, warnings });
  return { project, warnings };
}

describe('an MPX in any language and form', () => {
  it('reads as the schedule that was written, wherever its chunks end', async () => {
    const property = fc.asyncProperty(tasks, forms, fc.integer({ min: 4, max: 300 }), async (list, form, chunk) => {
      const { project, warnings } = await readInChunks(fileOf(list, form), chunk, {}, form.words.codePage);
      const days = ({ amount, unit }) => amount * UNIT_DAYS[unit];
      expect(project.activities).toMatchObject([
        { name: NATIVE_NAMES[form.words.codePage], start: null },
        ...list.map(({ name, start, duration, isCritical }) => ({
          name,
          start,
          isCritical,
          actualFinish: null,
          durationDays: expect.closeTo(days(duration), 6),
          isElapsed: duration.unit === 'elapsedDay',
        })),
      ]);
      expect(project.relations).toMatchObject(
        list.flatMap(({ links }, index) =>
          links.map(({ type, lag, sign }) => ({
            successorId: String(index + 2),
            type,
            lagDays: expect.closeTo(sign * days(lag), 6),
          })),
        ),
      );
      expect(warnings).toMatchObject({ unreadableValues: 0, mayBeIncomplete: false });
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  it('stops at whichever check first sees a cancel', async () => {
    const property = fc.asyncProperty(tasks, forms, fc.nat(), async (list, form, pick) => {
      const bytes = fileOf(list, form);
      let checks = 0;
      const signalAfter = (count) => ({
        get aborted() {
          return ++checks > count;
        },
      });
      await readInChunks(bytes, 64, { signal: signalAfter(Infinity), sliceMs: Infinity });
      const allowed = pick % checks;
      checks = 0;
      const cancelled = readInChunks(bytes, 64, { signal: signalAfter(allowed), sliceMs: Infinity });
      await expect(cancelled).rejects.toBeInstanceOf(CancelledError);
      expect(checks).toBe(allowed + 1);
    });
    await fc.assert(property, { seed: SEED, numRuns: 60 });
  });
});

test.each([
  ['2週', '4時間', 'はい'],
  ['2주', '4시간', '예'],
])('reads %s, %s and %s', async (weeks, hours, yes) => {
  const { activities } = await readMpxRecords(['61,1,40,82', `70,Dig,${weeks},${yes}`, `70,Pour,${hours}`]);
  expect(activities).toMatchObject([{ durationDays: 10, isCritical: true }, { durationDays: 0.5 }]);
});
