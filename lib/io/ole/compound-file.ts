import { CHUNK_BYTES } from '../byte-source';
import { MEGABYTE } from '../limits';
import type { Pacer } from '../pacer';
import { unreadable } from '../read-error';
import { u16, u32, u8, wideText, type Binary } from './binary';
import { AllocationTable, isSector, readChains, type Chain, type Source } from './sectors';
import { EMPTY_STREAM, PiecedStream, type Stream } from './stream';

const SIGNATURE = '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1';
const HEADER = { size: 512, sectorShift: 30, fatCount: 44, directory: 48, miniFat: 60, difat: 68, fatSectors: 76 };
const SECTOR_SHIFTS = [9, 12];
const ENTRY = { size: 128, nameSize: 64, type: 66, left: 68, right: 72, child: 76, firstSector: 116, streamSize: 120 };
const ENTRY_TYPE = { storage: 1, stream: 2, root: 5 };
const NO_ENTRY = 0xffffffff;
const MINI_SECTOR_SIZE = 64;
const MINI_STREAM_LIMIT = 4096;
/** No storage of a schedule holds nearly this many. */
const MAX_MEMBERS = 2000;
/** Reading a schedule takes about six times the size of its needed streams in memory on Hermes. */
const MAX_READ_BYTES = 64 * MEGABYTE;
/** Up to this size, one read of everything is cheaper than a dozen reads of parts. */
const SMALL_FILE_BYTES = 2 * CHUNK_BYTES;

/** The names of the storages that lead to a stream, then its own. */
type StreamPath = readonly string[];

/** An OLE compound file, as in [MS-CFB]: a small file system inside one file. */
export class CompoundFile {
  private readonly miniFat: AllocationTable;
  private readonly membersByPath = new Map<string, Map<string, Binary>>();

  /** A table gives each sector out once, so a stream that is read again finds its chain here by its directory entry. */
  private readonly knownChains = new Map<Binary, number[]>();

  private constructor(
    private readonly source: Source,
    private readonly sectorSize: number,
    private readonly fat: AllocationTable,
    private readonly directory: Stream,
    miniFatEntries: Stream,
    private readonly miniStream: Stream,
  ) {
    this.miniFat = new AllocationTable(miniFatEntries, Math.ceil(miniStream.size / MINI_SECTOR_SIZE));
  }

  static async open(file: Source, pacer: Pacer): Promise<CompoundFile> {
    const source = file.size <= SMALL_FILE_BYTES ? await heldInMemory(file) : file;
    const header = await source.readBinary(0, HEADER.size);
    if (!header.startsWith(SIGNATURE)) throw unreadable('unknownKind');
    if (header.length < HEADER.size) throw unreadable('cutShort');
    if (!SECTOR_SHIFTS.includes(u16(header, HEADER.sectorShift))) throw unreadable('damaged');
    const sectorSize = 1 << u16(header, HEADER.sectorShift);
    const read = (...lists: number[][]): Promise<Stream[]> => {
      const chains = lists.map((sectors) => ({ sectors, size: sectors.length * sectorSize }));
      return readChains(source, sectorSize, chains, pacer);
    };

    const [fatEntries] = await read(await fatSectorsOf(source, header, sectorSize, pacer));
    const fat = new AllocationTable(fatEntries, Math.ceil(source.size / sectorSize) - 1, MAX_READ_BYTES / sectorSize);
    const [directory, miniFatEntries] = await read(
      await fat.chain(u32(header, HEADER.directory), pacer),
      await fat.chain(u32(header, HEADER.miniFat), pacer),
    );
    const root = directory.slice(0, ENTRY.size);
    if (u8(root, ENTRY.type) !== ENTRY_TYPE.root) throw unreadable('damaged');
    const hasMiniStream = u32(root, ENTRY.streamSize) > 0;
    const [miniStream] = await read(hasMiniStream ? await fat.chain(u32(root, ENTRY.firstSector), pacer) : []);
    return new CompoundFile(source, sectorSize, fat, directory, miniFatEntries, miniStream);
  }

  /** Reads streams together, which takes fewer reads. One that is missing comes back empty. */
  async read(paths: readonly (StreamPath | null)[], pacer: Pacer): Promise<Stream[]> {
    const small: (Stream | null)[] = [];
    const chains: Chain[] = [];
    for (const path of paths) {
      const entry = path && this.entryAt(path);
      const size = entry && u8(entry, ENTRY.type) === ENTRY_TYPE.stream ? u32(entry, ENTRY.streamSize) : 0;
      if (size < MINI_STREAM_LIMIT) {
        small.push(size === 0 ? EMPTY_STREAM : await this.readSmall(entry!, size, pacer));
      } else {
        small.push(null);
        chains.push({ sectors: await this.chainOf(entry!, this.fat, size / this.sectorSize, pacer), size });
      }
    }
    const large = await readChains(this.source, this.sectorSize, chains, pacer);
    return small.map((stream) => stream ?? large.shift()!);
  }

  private async chainOf(entry: Binary, table: AllocationTable, length: number, pacer: Pacer): Promise<number[]> {
    const sectors =
      this.knownChains.get(entry) ?? (await table.chain(u32(entry, ENTRY.firstSector), pacer, Math.ceil(length)));
    this.knownChains.set(entry, sectors);
    return sectors;
  }

  private async readSmall(entry: Binary, size: number, pacer: Pacer): Promise<Stream> {
    const sectors = await this.chainOf(entry, this.miniFat, size / MINI_SECTOR_SIZE, pacer);
    const parts = sectors.map((sector, index) =>
      this.miniStream.slice(sector * MINI_SECTOR_SIZE, Math.min(MINI_SECTOR_SIZE, size - index * MINI_SECTOR_SIZE)),
    );
    return new PiecedStream([parts.join('')], [0], size);
  }

  private entryAt(path: StreamPath): Binary | undefined {
    if (path.length === 0) return this.directory.slice(0, ENTRY.size);
    const parentPath = path.slice(0, -1);
    const key = parentPath.join('/');
    let members = this.membersByPath.get(key);
    if (!members) this.membersByPath.set(key, (members = this.membersOf(this.entryAt(parentPath))));
    return members.get(path[path.length - 1].toUpperCase());
  }

  /** Siblings should form a sorted tree, but not every writer keeps to that, so all are visited. */
  private membersOf(storage: Binary | undefined): Map<string, Binary> {
    const members = new Map<string, Binary>();
    if (!storage || u8(storage, ENTRY.type) === ENTRY_TYPE.stream) return members;
    const seen = new Set([NO_ENTRY, 0]);
    const waiting = [u32(storage, ENTRY.child)];
    while (waiting.length > 0) {
      const id = waiting.pop()!;
      if (seen.has(id)) continue;
      const entry = this.directory.slice(id * ENTRY.size, ENTRY.size);
      const type = u8(entry, ENTRY.type);
      const isMember = type === ENTRY_TYPE.storage || type === ENTRY_TYPE.stream;
      if (!isMember || seen.add(id).size > MAX_MEMBERS) throw unreadable('damaged');
      members.set(wideText(entry.slice(0, Math.min(u16(entry, ENTRY.nameSize), ENTRY.nameSize))).toUpperCase(), entry);
      waiting.push(u32(entry, ENTRY.left), u32(entry, ENTRY.right));
    }
    return members;
  }
}

async function heldInMemory(source: Source): Promise<Source> {
  const bytes = await source.readBinary(0, source.size);
  return { size: bytes.length, readBinary: async (position, length) => bytes.slice(position, position + length) };
}

/** The header lists the first 109 sectors of the FAT, and a chain of DIFAT sectors the rest. */
async function fatSectorsOf(source: Source, header: Binary, sectorSize: number, pacer: Pacer): Promise<number[]> {
  // One more than the file's own sectors need, so that a chain that leaves the file can be told from rubbish.
  const needed = Math.ceil(source.size / sectorSize / (sectorSize / 4)) + 1;
  const count = Math.min(u32(header, HEADER.fatCount), needed);
  const sectors = numbersIn(header.slice(HEADER.fatSectors));
  const seen = new Set<number>();
  for (let next = u32(header, HEADER.difat); sectors.length < count && isSector(next);) {
    if (seen.has(next)) throw unreadable('damaged');
    seen.add(next);
    const difat = numbersIn(await source.readBinary((next + 1) * sectorSize, sectorSize));
    if (difat.length === 0) throw unreadable('cutShort');
    next = difat.length * 4 === sectorSize ? difat.pop()! : NO_ENTRY;
    sectors.push(...difat);
    await pacer.step();
  }
  return sectors.slice(0, count);
}

function numbersIn(bytes: Binary): number[] {
  return Array.from({ length: bytes.length >> 2 }, (_, index) => u32(bytes, index * 4));
}
