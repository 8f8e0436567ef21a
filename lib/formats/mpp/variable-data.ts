import { MAX_RECORD_BYTES } from '../../io/limits';
import { i32, u16, u32, u8, type Binary } from '../../io/ole/binary';
import type { Stream } from '../../io/ole/stream';
import { tooLarge, unreadable } from '../../io/read-error';
import type { ReadContext } from '../reader';
import { MAX_ROWS, type Column, type Row } from './table';
import type { MppFormat } from './version';

export const META_MARK = 0xfadfadba;
export const META_COUNT_AT = 8;

const HEADER_SIZE = 24;
const ENTRIES_PER_STEP = 4096;

/** Where the wanted values are. Each row has a slot, so that one look-up serves all of its fields. */
class ValueIndex {
  readonly slots = new Map<number, number>();
  /** The offsets are listed by key, and then by slot. */
  readonly offsets: (number[] | undefined)[];

  constructor(
    keys: readonly number[],
    /** The short entries of MPP9 pack the key into the top byte of the unique ID. */
    private readonly isPacked: boolean,
  ) {
    this.offsets = new Array<undefined>(Math.max(0, ...keys) + 1).fill(undefined);
    keys.forEach((key) => (this.offsets[key] = []));
  }

  get entrySize(): number {
    return this.isPacked ? 8 : 12;
  }

  add(entries: Binary): void {
    const { isPacked, offsets, entrySize } = this;
    // A row's entries come together, so its ID is mostly recognised and not decoded.
    let uidBytes = '';
    let slot = -1;
    for (let at = 0, last = entries.length - entrySize; at <= last; at += entrySize) {
      const key = isPacked ? u8(entries, at + 3) : u16(entries, at + 8);
      const bySlot = key < offsets.length ? offsets[key] : undefined;
      if (!bySlot) continue;
      if (slot < 0 || !entries.startsWith(uidBytes, at)) {
        uidBytes = entries.slice(at, at + (isPacked ? 3 : 4));
        slot = this.slotFor(i32(uidBytes, 0));
      }
      bySlot[slot] = i32(entries, at + 4);
    }
  }

  private slotFor(uid: number): number {
    const slot = this.slots.get(uid) ?? this.slots.size;
    if (slot >= MAX_ROWS) throw tooLarge();
    this.slots.set(uid, slot);
    return slot;
  }
}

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
  const index = new ValueIndex(Array.from(keysByField.values()), format === 9);
  const end = Math.min(HEADER_SIZE + u32(header, META_COUNT_AT) * index.entrySize, meta.size);
  const step = ENTRIES_PER_STEP * index.entrySize;
  for (let at = HEADER_SIZE; at < end; at += step) {
    index.add(meta.slice(at, Math.min(step, end - at)));
    await pacer.step();
  }

  let slottedRow: Row | null = null;
  let slot: number | undefined;
  const columns = new Map<number, Column<Binary>>();
  keysByField.forEach((key, field) => {
    const bySlot = index.offsets[key]!;
    if (bySlot.length === 0) return;
    columns.set(field, (row) => {
      if (row !== slottedRow) slot = index.slots.get((slottedRow = row).uid);
      const offset = slot === undefined ? undefined : bySlot[slot];
      if (offset === undefined) return '';
      const size = i32(data.slice(offset, 4), 0);
      const fits = offset >= 0 && size >= 0 && offset + 4 + size <= data.size;
      if (fits && size <= MAX_RECORD_BYTES) return data.slice(offset + 4, size);
      warnings.unreadableValues += 1;
      return '';
    });
  });
  return columns;
}
