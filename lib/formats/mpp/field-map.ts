import { u16, u8, type Binary } from '../../io/ole/binary';
import { PART, type FixedColumn } from './table';
import type { MppFormat } from './version';

/** Where one table keeps its fields. */
export interface Layout {
  /** The size of a row's entry in `FixedMeta`. */
  flagsSize: number;
  /** `Fixed2Meta` has no entry size where it is missing, and several where the size has to be told from the stream. */
  laterFlagsSizes: readonly number[];
  fixed: Map<number, FixedColumn>;
  /** The key of each field in the variable data. */
  variableKeys: Map<number, number>;
}

const ENTRY = { size: 28, offset: 4, mpp9Key: 6, field: 12, type: 20, valueSize: 22 };
const NOT_IN_RECORD = 0xffff;
const YES_NO_TYPES = [0x64, 0x0b];
/** A row's status and the place of its record come before its bits. */
const FIRST_FLAG_BYTE = 8;

/** The short map lists the columns of the first record. The full map lists those, and then the later ones. */
export function layoutFromMaps(shortMap: Binary, fullMap: Binary, format: MppFormat): Layout {
  const entries = fullMap.length >= shortMap.length ? fullMap : shortMap;
  const firstCount = Math.floor(shortMap.length / ENTRY.size);
  const count = format === 9 ? firstCount : Math.floor(entries.length / ENTRY.size);
  const flagsSizeFor = (columns: number): number => FIRST_FLAG_BYTE + 1 + (columns >> 3);
  const layout: Layout = {
    flagsSize: flagsSizeFor(firstCount),
    laterFlagsSizes: count > firstCount ? [flagsSizeFor(count - firstCount)] : [],
    fixed: new Map(),
    variableKeys: new Map(),
  };
  for (let index = 0; index < count; index++) {
    const at = index * ENTRY.size;
    const field = u16(entries, at + ENTRY.field);
    const offset = u16(entries, at + ENTRY.offset);
    const isLater = index >= firstCount;
    if (YES_NO_TYPES.includes(u16(entries, at + ENTRY.type))) {
      const bit = isLater ? index - firstCount : index;
      const part = isLater ? PART.laterFlags : PART.flags;
      layout.fixed.set(field, { part, offset: FIRST_FLAG_BYTE + (bit >> 3), size: 1 << (bit & 7) });
    } else if (offset !== NOT_IN_RECORD) {
      const part = isLater ? PART.laterRecord : PART.record;
      layout.fixed.set(field, { part, offset, size: u16(entries, at + ENTRY.valueSize) });
    } else {
      layout.variableKeys.set(field, format === 9 ? u8(entries, at + ENTRY.mpp9Key) : field);
    }
  }
  return layout;
}
