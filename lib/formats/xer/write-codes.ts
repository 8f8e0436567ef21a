import type { Activity, ActivityCode } from '../../model/schedule';
import { CodeColumns, type CodeColumn } from '../../writing/code-columns';
import { UniqueNames, type TextFitter } from '../../writing/text-fitter';
import { all, ONLY_ID, quoted, rowId, type TableWriter } from './table-writer';

const TYPE_LENGTH = 40;
const SHORT_NAME_LENGTH = 60;
const VALUE_LENGTH = 120;
const USER_FIELD_LENGTH = 255;

interface ValueRow {
  id: number;
  typeId: number;
  parent: ValueRow | null;
  value: string;
}

const typeIdOf = ({ index }: CodeColumn): number => index + 1;

/** The code types, their trees of values, and which activity has which. Text user fields have tables of their own. */
export class CodeTables {
  private readonly columns = new CodeColumns();
  private readonly values: ValueRow[] = [];
  private readonly byPath = new Map<string, ValueRow>();
  /** Spares building the path of a code that many activities share. */
  private readonly byCode = new Map<ActivityCode, ValueRow>();
  private readonly uses: { taskId: number; value: ValueRow }[] = [];
  private readonly userValues: { taskId: number; typeId: number; text: string }[] = [];

  constructor(private readonly texts: TextFitter) {}

  add(taskId: number, activity: Activity): void {
    this.columns.each(activity, (code, column) => {
      if (!column.isUserField) this.uses.push({ taskId, value: this.rowOf(code, column) });
      else this.userValues.push({ taskId, typeId: typeIdOf(column), text: code.value });
    });
  }

  writeUserFields(out: TableWriter): Promise<void> {
    const names = new UniqueNames(TYPE_LENGTH);
    const userFields = this.columns.columns.filter(({ isUserField }) => isUserField);
    return out.table('UDFTYPE', userFields, {
      udf_type_id: typeIdOf,
      table_name: 'TASK',
      udf_type_name: (column) => `user_field_${typeIdOf(column)}`,
      udf_type_label: ({ type }) => quoted(this.texts.fitUnique(type, names, 'Text')),
      logical_data_type: 'FT_TEXT',
      super_flag: 'N',
      ...all('', 'indicator_expression summary_indicator_expression'),
    });
  }

  /** A project's code type and a global one can have the same name. */
  writeTypes(out: TableWriter): Promise<void> {
    const isGlobal = ({ repeat }: CodeColumn): boolean => repeat === 1;
    const [ownNames, globalNames] = [new UniqueNames(TYPE_LENGTH), new UniqueNames(TYPE_LENGTH)];
    const types = this.columns.columns.filter(({ isUserField }) => !isUserField);
    return out.table('ACTVTYPE', types, {
      actv_code_type_id: typeIdOf,
      actv_short_len: SHORT_NAME_LENGTH,
      seq_num: rowId,
      actv_code_type: (column) =>
        quoted(this.texts.fitUnique(column.type, isGlobal(column) ? globalNames : ownNames, 'Code')),
      proj_id: (column) => (isGlobal(column) ? '' : ONLY_ID),
      actv_code_type_scope: (column) => (isGlobal(column) ? 'AS_Global' : 'AS_Project'),
    });
  }

  writeValues(out: TableWriter): Promise<void> {
    const shortNames = this.columns.columns.map(() => new UniqueNames(SHORT_NAME_LENGTH));
    return out.table('ACTVCODE', this.values, {
      actv_code_id: rowId,
      parent_actv_code_id: ({ parent }) => parent?.id ?? '',
      actv_code_type_id: (row) => row.typeId,
      actv_code_name: (row) => quoted(row.value),
      short_name: ({ id, typeId, value }) => quoted(shortNames[typeId - 1].claim(value || String(id))),
      seq_num: rowId,
    });
  }

  async writeUses(out: TableWriter): Promise<void> {
    await out.table('TASKACTV', this.uses, {
      task_id: (use) => use.taskId,
      actv_code_type_id: ({ value }) => value.typeId,
      actv_code_id: ({ value }) => value.id,
      proj_id: ONLY_ID,
    });
    await out.table('UDFVALUE', this.userValues, {
      udf_type_id: (row) => row.typeId,
      fk_id: (row) => row.taskId,
      proj_id: ONLY_ID,
      ...all('', 'udf_date udf_number'),
      udf_text: ({ text }) => quoted(this.texts.fit(text, USER_FIELD_LENGTH)),
      udf_code_id: '',
    });
  }

  private rowOf(code: ActivityCode, column: CodeColumn): ValueRow {
    const typeId = typeIdOf(column);
    const known = this.byCode.get(code);
    if (known?.typeId === typeId) return known;
    let parent: ValueRow | null = null;
    for (const value of code.parents ?? []) parent = this.child(typeId, parent, value);
    const row = this.child(typeId, parent, code.value);
    this.byCode.set(code, row);
    return row;
  }

  private child(typeId: number, parent: ValueRow | null, value: string): ValueRow {
    const path = `${typeId} ${parent?.id} ${value}`;
    let row = this.byPath.get(path);
    if (!row) {
      row = { id: this.values.length + 1, typeId, parent, value: this.texts.fit(value, VALUE_LENGTH) };
      this.byPath.set(path, row);
      this.values.push(row);
    }
    return row;
  }
}
