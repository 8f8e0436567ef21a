import { MAX_NESTING } from '../io/limits';
import type { Pacer } from '../io/pacer';
import { CodePool } from '../model/code-pool';
import type { ActivityCode } from '../model/schedule';
import type { P6CodeValue, P6Details, P6Records } from './records';

/** Searching such a list is far cheaper on Hermes than a `Set` for each activity. */
const SHORT_LIST = 32;

/** Makes what gives an activity its codes and its text user fields. */
export async function codeReader(
  { codeValues, codeTypeNames, userFieldNames }: P6Records,
  pacer: Pacer,
): Promise<(details: P6Details) => ActivityCode[]> {
  const codes = new Map<string, ActivityCode>();
  const pool = new CodePool();
  await pacer.each(Array.from(codeValues), ([id, record]) => {
    const type = codeTypeNames.get(record.typeId);
    const value = labelOf(record);
    if (!type || !value) return;
    const parents = parentsOf(record, codeValues);
    codes.set(id, pool.share(parents.length > 0 ? { type, value, parents } : { type, value }));
  });

  // A global and a project code type can have one name, and the activity then has a value of each.
  return ({ codeValueIds, userValues }) => {
    const found: ActivityCode[] = [];
    for (let i = 0; i < codeValueIds.length; i++) {
      const code = codes.get(codeValueIds[i]);
      if (code) found.push(code);
    }
    for (let i = 0; i < userValues.length; i++) {
      const type = userFieldNames.get(userValues[i].fieldId);
      const value = userValues[i].text;
      if (type && value) found.push(pool.share({ type, value, isUserField: true }));
    }
    return mayRepeat(found) ? Array.from(new Set(found)) : found;
  };
}

function mayRepeat(codes: ActivityCode[]): boolean {
  const count = codes.length;
  if (count > SHORT_LIST) return true;
  for (let i = 1; i < count; i++) if (codes.indexOf(codes[i]) < i) return true;
  return false;
}

function labelOf({ description, shortName }: P6CodeValue): string {
  return description || shortName;
}

/** A loop ends where it closes. */
function parentsOf(record: P6CodeValue, codeValues: P6Records['codeValues']): string[] {
  const chain = [record];
  for (let id = record.parentId; id !== null && chain.length <= MAX_NESTING;) {
    const parent = codeValues.get(id);
    if (parent?.typeId !== record.typeId || chain.includes(parent)) break;
    chain.push(parent);
    id = parent.parentId;
  }
  return chain.slice(1).reverse().map(labelOf).filter(Boolean);
}
