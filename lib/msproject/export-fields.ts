import type { Pacer } from '../io/pacer';
import type { Activity, ActivityCode } from '../model/schedule';
import { CodeColumns, type CodeColumn } from '../writing/code-columns';
import type { LossReport } from '../writing/losses';
import { UniqueNames, type TextFitter } from '../writing/text-fitter';
import { TEXT_LENGTH } from './export-rows';
import type { FieldValueRecord } from './records';
import { ACTIVITY_ID_ALIAS, FIELD_NAMES, OUTLINE_CODE_FIELDS } from './vocabulary';

const ALIAS_LENGTH = 50;

/** A value of an outline code. Ids count from 1 across all fields, and parent 0 is none. */
export interface LookupEntry {
  id: number;
  parentId: number;
  level: number;
  text: string;
}

export interface CustomField {
  /** The number is one of `TEXT_FIELDS` or `OUTLINE_CODE_FIELDS`. */
  field: number;
  alias: string | null;
  /** Only an outline code has one. */
  lookup: Map<string, LookupEntry> | null;
}

interface PlacedField extends CustomField {
  /** What each code of the field is written as. */
  values: Map<ActivityCode, FieldValueRecord>;
}

/** Gives activity IDs and code types a place in Project's text and outline-code fields. */
export class CustomFieldPlan {
  /** The fields stand in Project's order. */
  readonly fields: PlacedField[] = [];
  private idField: number | null = null;
  private readonly columns = new CodeColumns();
  /** A column's index is its place here. */
  private readonly placed: (PlacedField | undefined)[] = [];
  private entryCount = 0;

  constructor(
    private readonly texts: TextFitter,
    private readonly losses: LossReport,
  ) {}

  /**
   * A type that is called `Text3` keeps that field. Activity IDs take the first free one. The other types follow, the
   * most used first, and an outline code that has a tree stays an outline code.
   */
  async place(
    activities: readonly Activity[],
    fields: readonly number[],
    needsIds: boolean,
    pacer: Pacer,
  ): Promise<void> {
    const uses: number[] = [];
    const trees = new Set<CodeColumn>();
    const countUse = (code: ActivityCode, column: CodeColumn): void => {
      uses[column.index] = (uses[column.index] ?? 0) + 1;
      if (code.parents && isPath(code)) trees.add(column);
    };
    await pacer.each(activities, (activity) => this.columns.each(activity, countUse));

    const { columns } = this.columns;
    const ownColumnOf = (field: number): CodeColumn | undefined =>
      columns.find(({ type }) => type === FIELD_NAMES.get(field));
    if (needsIds) {
      this.idField = fields.find((field) => !isOutlineCode(field) && !ownColumnOf(field)) ?? fields[0];
      this.add(this.idField, ACTIVITY_ID_ALIAS);
    }
    const free: number[] = [];
    for (const field of fields.filter((each) => each !== this.idField)) {
      const own = ownColumnOf(field);
      if (own) this.placed[own.index] = this.add(field, null);
      else free.push(field);
    }
    const aliases = new UniqueNames(ALIAS_LENGTH, [
      ACTIVITY_ID_ALIAS,
      ...fields.map((field) => FIELD_NAMES.get(field)!),
    ]);
    const waiting = columns.filter(({ index }) => !this.placed[index]).sort((a, b) => uses[b.index] - uses[a.index]);
    for (const column of waiting) {
      const suited = free.findIndex((field) => isOutlineCode(field) === trees.has(column));
      const [field] = free.splice(Math.max(suited, 0), 1);
      if (field === undefined) this.losses.add('codeTypes');
      else this.placed[column.index] = this.add(field, this.texts.fitUnique(column.type, aliases, 'Code'));
    }
    this.fields.sort((a, b) => fields.indexOf(a.field) - fields.indexOf(b.field));
    // The lookup tables come before the tasks in the file.
    if (this.fields.some(({ lookup }) => lookup))
      await pacer.each(activities, (activity) => this.codesOf(activity, []));
  }

  /** Ask once for each activity, since it reports what it changes. An outline code's value is an entry's id. */
  valuesOf(activity: Activity): FieldValueRecord[] {
    // Project will show the row's number in its place.
    if (activity.code === '') this.losses.add('changedTexts');
    const { idField: field } = this;
    return this.codesOf(activity, field === null ? [] : [{ field, value: this.texts.fit(activity.code, TEXT_LENGTH) }]);
  }

  private codesOf(activity: Activity, values: FieldValueRecord[]): FieldValueRecord[] {
    this.columns.each(activity, (code, { index }) => {
      const placed = this.placed[index];
      if (placed) values.push(placed.values.get(code) ?? this.addValue(code, placed));
    });
    return values;
  }

  private addValue(code: ActivityCode, { field, lookup, values }: PlacedField): FieldValueRecord {
    const keepsParents = lookup !== null && isPath(code);
    if (code.parents && !keepsParents) this.losses.add('codeParents');
    const paths = keepsParents ? [...code.parents!, code.value] : [code.value];
    const record = { field, value: lookup ? this.entryOf(paths, lookup) : this.texts.fit(code.value, TEXT_LENGTH) };
    values.set(code, record);
    return record;
  }

  private entryOf(paths: readonly string[], lookup: Map<string, LookupEntry>): number {
    return paths.reduce((parentId, path, depth) => {
      const key = `${parentId} ${path}`;
      if (!lookup.has(key)) {
        const text = this.texts.fit(depth === 0 ? path : path.slice(paths[depth - 1].length + 1), TEXT_LENGTH);
        lookup.set(key, { id: ++this.entryCount, parentId, level: depth + 1, text });
      }
      return lookup.get(key)!.id;
    }, 0);
  }

  private add(field: number, alias: string | null): PlacedField {
    const placed = { field, alias, lookup: isOutlineCode(field) ? new Map() : null, values: new Map() };
    this.fields.push(placed);
    return placed;
  }
}

function isOutlineCode(field: number): boolean {
  return OUTLINE_CODE_FIELDS.includes(field);
}

/** An outline code shows its whole path, `A.B`. A P6 value shows only itself, which an outline code cannot. */
function isPath({ value, parents }: ActivityCode): boolean {
  return parents !== undefined && value.startsWith(`${parents[parents.length - 1]}.`);
}
