import * as fc from 'fast-check';

import { readSchedule } from '@/lib/formats/parse';
import { sourceOverBinary } from '@/lib/io/byte-source';
import { CancelledError } from '@/lib/io/pacer';
import { at } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';
import { DEPOT, readProject, task, xer } from '@/tests/builders/xer';

const SEEDED = { seed: 2026, numRuns: 60 };
const CLEAN = xer(DEPOT);
const eachCell = (change) => (text) => text.replace(/[^\t\r\n]+/g, change);
const DATE = /(\d{4})-(\d\d)-(\d\d) (\d\d):(\d\d)/g;

const DATE_FORMS = {
  'as P6 writes them': (text) => text,
  'with one-digit months': (text) => text.replace(/-0(\d)-/g, '-$1-'),
  'with seconds and fractions': (text) => text.replace(DATE, '$&:00.000'),
  'with a point in the time': (text) => text.replace(DATE, '$1-$2-$3 $4.$5'),
  'day first': (text) => text.replace(DATE, '$3.$2.$1 $4:$5'),
  'month first': (text) => text.replace(DATE, '$2/$3/$1 $4:$5'),
  'with a month name': (text) => text.replace(DATE, '$3-Mar-26 $4:$5'),
};
const CELL_FORMS = {
  'decimal commas': (text) => text.replace(/(\t-?\d+)\.(\d+)(?=[\t\r])/g, '$1,$2'),
  'other letter case': (text) => text.replace(/^%F.*/gm, (line) => line.toUpperCase()).replace('\tTASK\r', '\ttask\r'),
  'trailing tabs': (text) => text.replaceAll('\r\n', '\t\t\r\n'),
  'quoted cells': eachCell((cell) => `"${cell.replaceAll('"', '""')}"`),
};
const LINE_FORMS = {
  'blank lines': (text) => text.replaceAll('\r\n', '\r\n\r\n\t\t\r\n'),
  'a title above': (text) => `Weekly update\r\n${text}`,
  'a DOS end mark': (text) => `${text.trimEnd()}\x1A`,
  'no last line end': (text) => text.trimEnd(),
};
const ENCODINGS = [
  (text) => Buffer.from(text),
  (text) => Buffer.from(`\uFEFF${text}`),
  (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
];

test.each(Object.entries({ ...DATE_FORMS, ...CELL_FORMS, ...LINE_FORMS }))('%s reads as clean', async (_, change) => {
  expect(await read(change(CLEAN))).toEqual(await read(CLEAN));
});

test('so does any mix of forms, line ends and encodings', async () => {
  const expected = await read(CLEAN);
  const mixes = fc.record({
    dates: fc.constantFrom(...Object.values(DATE_FORMS)),
    changes: fc.subarray([...Object.values(CELL_FORMS), ...Object.values(LINE_FORMS)]),
    lineEnd: fc.constantFrom('\n', '\r', '\r\n'),
    encode: fc.constantFrom(...ENCODINGS),
  });
  const property = fc.asyncProperty(mixes, async ({ dates, changes, lineEnd, encode }) => {
    const text = changes.reduce((changed, change) => change(changed), dates(CLEAN));
    expect(await read(encode(text.replaceAll('\r\n', lineEnd)))).toEqual(expected);
  });
  await fc.assert(property, SEEDED);
});

/** Gives the reader at most `chunkSize` bytes at a time, after the looks that it takes at the file's head. */
function trickle(text, chunkSize, onRead = () => {}) {
  let headReads = 2;
  return sourceOverBinary('schedule', text.length, async (position, length) => {
    onRead(position);
    return text.slice(position, position + (headReads-- > 0 ? length : Math.min(length, chunkSize)));
  });
}

test('the result does not depend on where chunks end', async () => {
  const expected = await read(CLEAN);
  const property = fc.asyncProperty(fc.integer({ min: 1, max: 200 }), async (chunkSize) => {
    expect(await readSchedule(trickle(CLEAN, chunkSize))).toEqual(expected);
  });
  await fc.assert(property, SEEDED);
});

test('Cancel stops the reading at any point', async () => {
  const property = fc.asyncProperty(fc.nat(CLEAN.length - 16), async (cancelAt) => {
    const signal = { aborted: false };
    let furthest = 0;
    const source = trickle(CLEAN, 16, (position) => (signal.aborted = (furthest = position) >= cancelAt));
    await expect(readSchedule(source, { signal })).rejects.toThrow(CancelledError);
    // One chunk is read ahead.
    expect(furthest).toBeLessThan(cancelAt + 2 * 16);
  });
  await fc.assert(property, SEEDED);
});

test.each([
  ['a line break', 'Pour\r\nslab'],
  ['a tab', 'Pour\tslab'],
])('%s in a name moves no other value', async (_, name) => {
  const { activities } = await readProject({ TASK: [task(1, { task_name: name })] });
  expect(activities).toMatchObject([{ name: 'Pour slab', durationDays: 5, finish: at('2026-03-06 16:00') }]);
});

test.each([
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  [' 12 ', 12],
  ['1E2', 100],
])('reads the number %j', async (cell, hours) => {
  const { activities } = await readProject({ TASK: [task(1, { target_drtn_hr_cnt: cell })] });
  expect(activities[0].durationDays).toBe(hours / 8);
});

test('reads the serial numbers that a spreadsheet makes of dates', async () => {
  const { activities } = await readProject({ TASK: [task(1, { early_start_date: '46084.3333333' })] });
  expect(activities[0].start).toBe(at('2026-03-03 08:00'));
});
