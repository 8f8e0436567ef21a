import { MAX_RECORD_BYTES } from '../../io/limits';
import { i32, u16, u32, u8, type Binary } from '../../io/ole/binary';
import type { Stream } from '../../io/ole/stream';
import { unreadable } from '../../io/read-error';
import type { ReadContext } from '../reader';
import type { Column } from './table';
import type { MppFormat } from './version';

export const META_MARK = 0xfadfadba;
export const META_COUNT_AT = 8;

const HEADER_SIZE = 24;
const ENTRIES_PER_STEP = 4096;

/** For each wanted key, where the value of each row is. */
type Offsets = Map<number, Map<number, number>>;

/** The columns of those fields for which any row has a value. `meta` lists the values that `data` holds. */
export async function variableColumns(
  meta: Stream,
  data: Stream,
  keysByField: ReadonlyMap<number, number>,
  format: MppFormat,
  { pacer, warnings }: ReadContext,
): Promise<Map<number, Column<Binary>>> {
  const header = meta.slice(0, HEADER_SIZE);
  if (u32(header, 0) !== META_MARK && u32(header, 0) !== 0) throw unreadable('damaged');
  const entrySize = format === 9 ? 8 : 12;
  const end = Math.min(HEADER_SIZE + u32(header, META_COUNT_AT) * entrySize, meta.size);
  const offsets: Offsets = new Map(Array.from(keysByField.values(), (key) => [key, new Map()]));
  for (let at = HEADER_SIZE; at < end; at += ENTRIES_PER_STEP * entrySize) {
    addEntries(meta.slice(at, Math.min(ENTRIES_PER_STEP * entrySize, end - at)), entrySize, offsets);
    await pacer.step();
  }

  const valueAt = (offset: number): Binary => {
    const size = u32(data.slice(offset, 4), 0);
    if (size <= MAX_RECORD_BYTES && offset + 4 + size <= data.size) return data.slice(offset + 4, size);
    warnings.unreadableValues += 1;
    return '';
  };
  const columns = new Map<number, Column<Binary>>();
  keysByField.forEach((key, field) => {
    const byUid = offsets.get(key)!;
    if (byUid.size === 0) return;
    columns.set(field, (row) => {
      const offset = byUid.get(row.uid);
      return offset === undefined ? '' : valueAt(offset);
    });
  });
  return columns;
}

/** The short entries of MPP9 pack the key into the top byte of the unique ID. */
function addEntries(entries: Binary, entrySize: number, offsets: Offsets): void {
  const isPacked = entrySize === 8;
  for (let at = 0, last = entries.length - entrySize; at <= last; at += entrySize) {
    const byUid = offsets.get(isPacked ? u8(entries, at + 3) : u16(entries, at + 8));
    if (byUid) byUid.set(isPacked ? i32(entries, at) & 0xffffff : i32(entries, at), u32(entries, at + 4));
  }
}
