import { MAX_NESTING } from '../io/limits';
import type { Pacer } from '../io/pacer';
import { CodePool } from '../model/code-pool';
import type { ActivityCode } from '../model/schedule';
import { isUserFieldId, type P6CodeValue, type P6Records } from './records';

/** Searching such a list is far cheaper on Hermes than a `Set` for each activity. */
const SHORT_LIST = 32;

/** Activity codes and text user fields, by the id of the value. */
export async function codesById(
  { codeValues, codeTypeNames }: P6Records,
  pacer: Pacer,
): Promise<Map<string, ActivityCode>> {
  const codes = new Map<string, ActivityCode>();
  const pool = new CodePool();
  await pacer.each(Array.from(codeValues.keys()), (id) => {
    const record = codeValues.get(id)!;
    const type = codeTypeNames.get(record.typeId);
    const value = labelOf(record);
    if (!type || !value) return;
    const code: ActivityCode = { type, value };
    const parents = parentsOf(record, codeValues);
    if (parents.length > 0) code.parents = parents;
    if (isUserFieldId(record.typeId)) code.isUserField = true;
    codes.set(id, pool.share(code));
  });
  return codes;
}

/** A global and a project code type can have one name, and the activity then has a value of each. */
export function codesOf(valueIds: readonly string[], codes: ReadonlyMap<string, ActivityCode>): ActivityCode[] {
  const isShort = valueIds.length <= SHORT_LIST;
  const found: ActivityCode[] = [];
  for (let i = 0; i < valueIds.length; i++) {
    const code = codes.get(valueIds[i]);
    if (code && !(isShort && found.includes(code))) found[found.length] = code;
  }
  return isShort ? found : Array.from(new Set(found));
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
