import { memorySource, sourceOverBytes } from '@/lib/io/byte-source';
import { CompoundFile } from '@/lib/io/ole/compound-file';
import { Pacer } from '@/lib/io/pacer';
import { compoundFile } from '@/tests/builders/mpp/compound-file';

const pattern = (size, step) => Buffer.from(Uint8Array.from({ length: size }, (_, i) => (i * step + (i >> 8)) % 251));
const STREAMS = {
  Small: pattern(100, 3),
  'Folder/Small': pattern(4095, 5),
  'Folder/Empty': Buffer.alloc(0),
  'Folder/Inner/Large': pattern(4096, 7),
  Large: pattern(20_001, 11),
};

async function contents(bytes, paths = Object.keys(STREAMS), source = memorySource('a.mpp', bytes)) {
  const pacer = new Pacer();
  const file = await CompoundFile.open(source, pacer);
  const streams = await file.read(
    paths.map((path) => path.split('/')),
    pacer,
  );
  return streams.map((stream) => stream.slice(0, stream.size));
}

const asBinary = (streams) => Object.values(streams).map((bytes) => bytes.toString('latin1'));
const entryOf = (bytes, name) => bytes.indexOf(Buffer.from(`${name}\0`, 'utf16le'));
const ONE = { Data: pattern(5000, 3) };

test.each([
  ['512-byte sectors', {}],
  ['4,096-byte sectors', { sectorSize: 4096 }],
  ['scattered sectors', { isScattered: true }],
  ['a FAT listed in two DIFAT sectors', { freeSectors: 31_000 }],
])('reads streams by path with %s', async (_, options) => {
  expect(await contents(compoundFile(STREAMS, options))).toEqual(asBinary(STREAMS));
});

test('a missing stream or storage is empty, and case does not matter', async () => {
  const found = await contents(compoundFile(STREAMS), ['Nothing', 'No/Where', 'Folder', 'Small/Below', 'SMALL']);
  expect(found.map((bytes) => bytes.length)).toEqual([0, 0, 0, 0, 100]);
});

test('reads a large file in few reads, and passes over streams that nobody asks for', async () => {
  const wanted = { Wanted: pattern(2_000_000, 3) };
  const bytes = compoundFile({ Other: Buffer.alloc(6_000_000), ...wanted });
  const lengths = [];
  const source = sourceOverBytes('a.mpp', bytes.length, async (position, length) => {
    lengths.push(length);
    return bytes.subarray(position, position + length);
  });
  expect((await contents(bytes, ['Wanted'], source))[0] === asBinary(wanted)[0]).toBe(true);
  expect(lengths.length).toBeLessThan(10);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(2_200_000);
});

test('refuses to read over 64 MB of streams, but passes over that much', async () => {
  const bytes = compoundFile({ ...ONE, Huge: Buffer.alloc(65 * 1024 * 1024) }, { sectorSize: 4096 });
  expect(await contents(bytes, ['Data'])).toEqual(asBinary(ONE));
  await expect(contents(bytes, ['Huge'])).rejects.toMatchObject({ code: 'TOO_LARGE' });
});

test('a last sector may lack its padding, but none of the stream', async () => {
  const bytes = compoundFile(ONE);
  expect(await contents(bytes.subarray(0, -120), ['Data'])).toEqual(asBinary(ONE));
  await expect(contents(bytes.subarray(0, -121), ['Data'])).rejects.toMatchObject({ reason: 'cutShort' });
  await expect(contents(bytes.subarray(0, -2000), ['Data'])).rejects.toMatchObject({ reason: 'cutShort' });
  await expect(contents(bytes.subarray(0, 300), ['Data'])).rejects.toMatchObject({ reason: 'cutShort' });
});

test('a chain longer than its stream is cut to the stated size', async () => {
  const bytes = compoundFile(ONE);
  bytes.writeUInt32LE(4100, entryOf(bytes, 'Data') + 120);
  expect(await contents(bytes, ['Data'])).toEqual([ONE.Data.toString('latin1', 0, 4100)]);
});

test('a loop of siblings is visited once', async () => {
  const bytes = compoundFile(ONE);
  bytes.writeUInt32LE(1, entryOf(bytes, 'Data') + 68);
  bytes.writeUInt32LE(0, entryOf(bytes, 'Data') + 72);
  expect(await contents(bytes, ['Data'])).toEqual(asBinary(ONE));
});

// In this file sector 0 is the FAT, sector 1 the directory, and the stream runs from sector 2.
test.each([
  ['a stream whose chain loops', (bytes) => bytes.writeUInt32LE(2, 512 + 4 * 4)],
  ['a directory whose chain loops', (bytes) => bytes.writeUInt32LE(1, 512 + 4)],
  ['a size of 4 GB that is only claimed', (bytes) => bytes.writeUInt32LE(0xfffffff0, entryOf(bytes, 'Data') + 120)],
  ['a sibling outside the directory', (bytes) => bytes.writeUInt32LE(900, entryOf(bytes, 'Data') + 68)],
  ['an impossible sector size', (bytes) => bytes.writeUInt16LE(30, 30)],
])('refuses %s', async (_, damage) => {
  const bytes = compoundFile(ONE);
  damage(bytes);
  await expect(contents(bytes, ['Data'])).rejects.toMatchObject({ code: 'UNREADABLE', reason: 'damaged' });
});

test('refuses a chain of DIFAT sectors that loops', async () => {
  const bytes = compoundFile(ONE, { freeSectors: 31_000 });
  const first = bytes.readUInt32LE(68);
  bytes.writeUInt32LE(first, (first + 2) * 512 - 4);
  await expect(contents(bytes, ['Data'])).rejects.toMatchObject({ reason: 'damaged' });
});
