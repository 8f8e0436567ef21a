import * as fc from 'fast-check';

import { CancelledError } from '@/lib/io/pacer';
import { ReadError } from '@/lib/io/read-error';
import { compoundFile } from '@/tests/builders/mpp/compound-file';
import { buildMpp, compObj, lookupReference, mppStreams, rtf } from '@/tests/builders/mpp/mpp';
import { mpp8Streams } from '@/tests/builders/mpp/mpp8';
import { read } from '@/tests/builders/read';

const TASKS = '   114/TBkndTask/';
const PLAN = {
  tasks: [1, 2, 2, 1].map((level) => ({
    level,
    name: 'Pour',
    start: '2026-03-02T08:00',
    notes: rtf("b\\'e9ton"),
    51: lookupReference(1),
  })),
  lookups: [{ text: 'Concrete' }],
  links: [{ from: 2, to: 3 }],
  resources: [{ name: 'Crew' }],
  assignments: [{ task: 2, resource: 1 }],
  calendars: [{ exceptions: [{ from: '2026-01-01', to: '2040-01-01', pattern: 6, details: [2, 0, 1, 0] }] }],
};

describe('passwords', () => {
  test.each([
    [9, { flags: 1 }],
    [12, { flags: 1, seed: 7 }],
    [14, { flags: 1, seed: 7, hasCheck: true }],
    [14, { flags: 3, hasCheck: true }],
  ])('MPP%i with %j needs one to open', async (format, password) => {
    await expect(read(buildMpp({ ...PLAN, format, password }))).rejects.toMatchObject({ code: 'PROTECTED' });
  });

  test.each([
    ['needs one only to save', 12, { flags: 2 }],
    ['has a flag left over from one', 14, { flags: 1, seed: 7 }],
    ['has a seed but no flag', 14, { flags: 0, seed: 7 }],
  ])('a file that %s opens', async (_, format, password) => {
    expect((await read(buildMpp({ ...PLAN, format, password }))).projects[0].activities).toHaveLength(3);
  });
});

const changed = (change, plan = PLAN) => {
  const streams = mppStreams(plan);
  change(streams);
  return compoundFile(streams);
};

/** Every task's note points at one large value. */
function sharedValues() {
  const tasks = Array.from({ length: 300 }, (_, i) => ({ notes: rtf(i === 0 ? 'x'.repeat(50_000) : '') }));
  return changed(
    (streams) => {
      const meta = streams[`${TASKS}VarMeta`];
      for (let at = 48; at < meta.length; at += 12) meta.copy(meta, at + 4, 40, 44);
    },
    { tasks },
  );
}

test.each([
  [
    'a Word file',
    'otherOfficeFile',
    () => compoundFile({ '\x01CompObj': compObj('Microsoft Word-Dokument', 'MSWordDoc') }),
  ],
  ['an Excel file', 'otherOfficeFile', () => compoundFile({ Workbook: Buffer.alloc(5000) })],
  ['a Project 4.0 file', 'oldVersion', () => compoundFile({ '\x01CompObj': compObj('Microsoft Project 4.0', '') })],
  ['a format of the future', 'unknownKind', () => buildMpp({ formatName: 'MSProject.MPP99' })],
  ['a renamed picture', 'unknownKind', () => Buffer.from('\xff\xd8\xff\xe0 JFIF', 'latin1')],
  ['half a file', 'cutShort', () => buildMpp(PLAN).subarray(0, 30_000)],
  ['a file without its settings', 'damaged', () => changed((streams) => delete streams['   114/Props'])],
  ['a file without its task rows', 'damaged', () => changed((streams) => delete streams[`${TASKS}FixedMeta`])],
  ['a file without its task records', 'damaged', () => changed((streams) => delete streams[`${TASKS}FixedData`])],
  ['a table without its mark', 'damaged', () => changed((streams) => streams[`${TASKS}FixedMeta`].fill(1, 0, 4))],
  ['values that would multiply in memory', 'damaged', sharedValues],
  [
    'a layout that could only be guessed',
    'damaged',
    () => buildMpp({ format: 12, hasFieldMaps: false, application: 'Microsoft.Project 14.0' }),
  ],
])('refuses %s as %s', async (_, reason, build) => {
  await expect(read(build(), { name: 'plan.mpp' })).rejects.toMatchObject({ code: 'UNREADABLE', reason });
});

test.each([
  ['records', (streams) => (streams[`${TASKS}FixedData`] = streams[`${TASKS}FixedData`].subarray(0, -202))],
  ['rows', (streams) => (streams[`${TASKS}FixedMeta`] = streams[`${TASKS}FixedMeta`].subarray(0, -47))],
])('a table with fewer %s than it states may be incomplete', async (_, change) => {
  const { projects, warnings } = await read(changed(change));
  expect([projects[0].activities.length, warnings.mayBeIncomplete]).toEqual([2, true]);
});

test('a table whose rows are all there is complete, whatever its second count says', async () => {
  const { warnings } = await read(changed((streams) => streams[`${TASKS}Fixed2Meta`].writeUInt32LE(88, 8)));
  expect(warnings.mayBeIncomplete).toBe(false);
});

describe('any damage ends in a schedule or a refusal', () => {
  const SEEDS = [
    ...[14, 12, 9].map((format) => mppStreams({ ...PLAN, format })),
    mpp8Streams({
      tasks: [{ name: 'Dig', text1: 'x', notes: rtf('y') }],
      calendar: { exceptions: [{ from: '2026-01-01' }] },
    }),
  ];
  const FILES = SEEDS.map((streams) => compoundFile(streams));
  const anyPlace = fc.noBias(fc.nat());
  const edits = fc.array(
    fc.tuple(anyPlace, fc.oneof(fc.constantFrom(0, 1, -1, -2, 0x7fffffff), fc.nat(300), fc.integer())),
    { minLength: 1 },
  );
  const corrupt = (bytes, changes, within = bytes.length) => {
    const copy = Buffer.concat([bytes, Buffer.alloc(4)]);
    changes.forEach(([place, value]) => copy.writeInt32LE(value, (place % (within || 1)) & ~1));
    return copy.subarray(0, bytes.length);
  };
  const outcomeOf = (bytes) =>
    read(bytes, { name: 'plan.mpp' }).catch((error) => {
      expect(error).toBeInstanceOf(ReadError);
      return null;
    });
  const check = (...args) => fc.assert(fc.asyncProperty(fc.nat(3), ...args), { seed: 3, numRuns: 150 });

  test('a cut file is refused unless nothing that it needs is lost', () =>
    check(anyPlace, async (seed, place) => {
      const schedule = await outcomeOf(FILES[seed].subarray(0, place % FILES[seed].length));
      if (schedule) expect(schedule).toEqual(await outcomeOf(FILES[seed]));
    }));

  test('in the header, the FAT and the directory', () =>
    check(edits, async (seed, changes) => void (await outcomeOf(corrupt(FILES[seed], changes, 4096)))));

  test('inside a stream', () =>
    check(anyPlace, edits, async (seed, place, changes) => {
      const paths = Object.keys(SEEDS[seed]);
      const path = paths[place % paths.length];
      await outcomeOf(compoundFile({ ...SEEDS[seed], [path]: corrupt(SEEDS[seed][path], changes) }));
    }));
});

describe('progress and cancel', () => {
  const bytes = buildMpp({ ...PLAN, tasks: new Array(25).fill(PLAN.tasks).flat() });

  test('progress never falls, and passes through the whole bar', async () => {
    const fractions = [];
    await read(bytes, { sliceMs: 0, onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(new Set(fractions.map((fraction) => Math.floor(fraction * 5))).size).toBeGreaterThanOrEqual(5);
  });

  test('a cancel at any point stops the read at that point', async () => {
    let total = 0;
    await read(bytes, {
      signal: {
        get aborted() {
          return ++total < 0;
        },
      },
      sliceMs: Infinity,
    });
    const property = fc.asyncProperty(fc.integer({ min: 1, max: total }), async (point) => {
      let checks = 0;
      const signal = {
        get aborted() {
          return ++checks >= point;
        },
      };
      await expect(read(bytes, { signal, sliceMs: Infinity })).rejects.toBeInstanceOf(CancelledError);
      expect(checks).toBe(point);
    });
    await fc.assert(property, { seed: 3, numRuns: 60 });
  });
});
