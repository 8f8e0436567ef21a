import { randomBytes } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

import * as fc from 'fast-check';
import JSZip from 'jszip';

import { detectFormat, isZip } from '@/lib/formats/detect';
import { schedulesInZip, unpackSchedule } from '@/lib/formats/zipped';
import { memorySource } from '@/lib/io/byte-source';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { ReadError } from '@/lib/io/read-error';
import { task, xer } from '@/tests/builders/xer';
import { zip } from '@/tests/builders/zip';

const XER = xer({ TASK: [task(1)] });
const OLE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const sourceOf = (bytes) => memorySource('mail', Uint8Array.from(bytes));
const list = (bytes, locale = 'en') => schedulesInZip(sourceOf(bytes), locale, new Pacer());
const pathsIn = async (...file) => (await list(...file)).map(({ path }) => path);

async function unpackFirst(bytes, chunks = [], pacer = new Pacer()) {
  const [first] = await list(bytes);
  await unpackSchedule(sourceOf(bytes), first, (chunk) => void chunks.push(chunk), pacer);
  return Buffer.concat(chunks).toString();
}

test('a zip is known by its content', async () => {
  expect([await isZip(sourceOf(zip({ a: XER }))), await isZip(sourceOf(Buffer.from(XER)))]).toEqual([true, false]);
});

test('lists the schedules, by content, whatever else the zip holds', async () => {
  const bytes = zip({
    'Week 12/': '',
    'Week 12/site.jpg': randomBytes(9000),
    'Week 12/plan.txt': XER,
    '__MACOSX/Week 12/._plan.xer': 'Mac OS X',
    'Week 12/._plan.xer': 'Mac OS X',
    'Week 12/~$plan.mpp': 'owner',
    'Minutes.doc': OLE,
    'Thumbs.db': OLE,
    'Costs.xlsx': zip({ '[Content_Types].xml': '<Types/>' }),
    'model.xml': '<?xml version="1.0"?><ifc/>',
    'torn.pdf': { content: 'x', packed: Buffer.from([0xff, 0xff]) },
    'Old\\Март.mpp': OLE,
    '../../p6.xml': `<!--${' '.repeat(9000)}--><APIBusinessObjects>`,
  });
  expect(await list(bytes)).toMatchObject([
    { path: '../../p6.xml', name: 'p6.xml', format: 'PMXML' },
    { path: 'Old/Март.mpp', name: 'Март.mpp', format: 'MPP' },
    { path: 'Week 12/plan.txt', name: 'plan.txt', format: 'XER' },
  ]);
});

test.each([
  ['ru', '\x8F\xAB\xA0\xAD.xer', 'План.xer'],
  ['fr', 'B\x82ton.xer', 'Béton.xer'],
  ['ja', '\x95\x5C.xer', '表.xer'],
])("reads a name from Windows in the DOS page of the phone's locale, %s", async (locale, name, path) => {
  expect(await pathsIn(zip({ a: { content: XER, name: Buffer.from(name, 'latin1') } }), locale)).toEqual([path]);
});

const LONG = XER + randomBytes(400_000).toString('hex') + ' '.repeat(3_000_000);

test.each([
  ['deflated', () => zip({ 'a.xer': LONG })],
  ['stored', () => zip({ 'a.xer': { content: LONG, method: 0 } })],
  [
    'in blocks that are not packed',
    () => zip({ 'a.xer': { content: LONG, packed: deflateRawSync(LONG, { level: 0 }) } }),
  ],
  ['in zip64, under a comment', () => zip({ note: 'Hello', 'a.xer': LONG }, { isZip64: true, comment: 'Week 12' })],
  ['by JSZip', () => new JSZip().file('x/a.xer', LONG).generateAsync({ type: 'uint8array', compression: 'DEFLATE' })],
])('streams a file that is %s', async (_, make) => {
  const chunks = [];
  expect((await unpackFirst(await make(), chunks)) === LONG).toBe(true);
  expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThan(1.3 * 2 ** 20);
});

test.each([
  ['noScheduleInZip', zip({ 'site.jpg': 'JFIF' })],
  ['noScheduleInZip', zip({})],
  ['otherOfficeFile', zip({ '[Content_Types].xml': '<Types/>', 'xl/workbook.xml': '<workbook/>' })],
  ['archiveInZip', zip({ 'inner.zip': zip({ 'a.xer': XER }) })],
  ['lockedZip', zip({ 'a.xer': { content: XER, flags: 1 } })],
  ['lockedZip', zip({ 'a.dat': { content: XER, flags: 1, method: 99 } })],
  ['zipMethod', zip({ 'a.xml': { content: XER, method: 14 } })],
  ['cutShort', zip({ 'a.xer': XER }).subarray(0, -30)],
  ['damaged', zip({ 'a.xer': { content: XER, checksum: 1 } })],
  ['damaged', zip({ 'a.xer': { content: XER, size: XER.length + 1 } })],
  ['damaged', zip({ 'a.xer': { content: XER, packed: deflateRawSync(XER).subarray(0, -9) } })],
  ['damaged', zip({ 'a.xer': { content: XER, packed: Buffer.concat([deflateRawSync(XER), Buffer.alloc(200_000)]) } })],
])('a zip is refused as %s', async (reason, bytes) => {
  await expect(unpackFirst(bytes)).rejects.toMatchObject({ code: 'UNREADABLE', reason });
});

test.each(['PK\x07\x08', 'PK00'])('a whole zip opens after the split marker %j', async (marker) => {
  const bytes = zip({ 'a.xer': XER }, { marker });
  expect([await isZip(sourceOf(bytes)), await unpackFirst(bytes)]).toEqual([true, XER]);
});

test.each([
  ['the first', 'mail', zip({ 'a.xer': XER }, { marker: 'PK\x07\x08' }).subarray(0, 200)],
  ['the first without a marker', 'job.zip.001', zip({ 'a.xer': XER }).subarray(0, 200)],
  ['a middle one', 'job.z02', zip({ 'a.xer': XER }).subarray(100, 200)],
  ['the last', 'mail', zip({ 'a.xer': XER }, { part: 2 }).subarray(100)],
  ['the last in zip64', 'mail', zip({ 'a.xer': XER }, { part: 2, isZip64: true }).subarray(100)],
  ['the last, starting with a file', 'mail', zip({ 'a.xer': XER }, { part: 1 })],
])('a part of a split zip is named as one: %s', async (_, name, bytes) => {
  const source = memorySource(name, Uint8Array.from(bytes));
  const opening = (await isZip(source)) ? schedulesInZip(source, 'en', new Pacer()) : detectFormat(source);
  await expect(opening).rejects.toMatchObject({ reason: 'splitZip' });
});

test('XML is listed when its root comes after a long comment', async () => {
  expect(await pathsIn(zip({ 'a.xml': `<!--${'x'.repeat(100_000)}--><Project/>` }))).toEqual(['a.xml']);
});

test('a locked schedule is listed beside an open one', async () => {
  expect(await pathsIn(zip({ 'new.xer': { content: XER, flags: 1 }, 'old.xer': XER }))).toEqual(['new.xer', 'old.xer']);
});

test.each([
  ['past the limit', 401 * 2 ** 20, { code: 'TOO_LARGE' }],
  ['past 4 GB', 2 ** 40, { code: 'TOO_LARGE' }],
  ['smaller than it is', 1000, { reason: 'damaged' }],
])('a file whose stated size is %s is refused before anything is written', async (_, size, error) => {
  const chunks = [];
  await expect(unpackFirst(zip({ 'a.xer': { content: LONG, size } }, { isZip64: true }), chunks)).rejects.toMatchObject(
    error,
  );
  expect(chunks).toEqual([]);
});

test('a zip of more than 10,000 files is refused', async () => {
  const files = Object.fromEntries(Array.from({ length: 10_001 }, (_, i) => [`f${i}`, { content: '', method: 0 }]));
  await expect(list(zip(files))).rejects.toMatchObject({ code: 'TOO_LARGE' });
});

test('Cancel stops the unpacking', async () => {
  const chunks = [];
  const signal = {
    get aborted() {
      return chunks.length > 0;
    },
  };
  await expect(unpackFirst(zip({ 'a.xer': LONG }), chunks, new Pacer({ signal }))).rejects.toBeInstanceOf(
    CancelledError,
  );
  expect(chunks).toHaveLength(1);
});

test('a damaged zip gives the very file or a refusal', async () => {
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(changes, fc.boolean(), async (list, isZip64) => {
    const bytes = zip({ 'a.xer': XER }, { isZip64 });
    for (const [place, byte] of list) bytes[place % bytes.length] = byte;
    const result = await unpackFirst(bytes).catch((error) => error);
    if (!(result instanceof ReadError)) expect(result).toBe(XER);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
