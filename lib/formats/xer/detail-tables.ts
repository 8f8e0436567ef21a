import { NoteKeeper } from '../../p6/notes';
import { detailsOf, type P6Details, type P6Records } from '../../p6/records';
import { LINK_TYPES } from '../../p6/vocabulary';
import type { Columns, RowReader, TableReader } from './rows';
import type { Values } from './values';

/** The tables that attach links, notes, resources and codes to activities, and those that name what they attach. */
export class DetailTables {
  /** User fields of other tables, or that hold no text. Their ids may be those of activities. */
  private readonly otherUserFields = new Set<string>();
  private readonly notes = new NoteKeeper();
  private latestCell: string | undefined;
  private latest: P6Details | undefined;

  readonly readers = new Map<string, TableReader>([
    ['TASKPRED', (column) => this.linkRows(column)],
    ['TASKMEMO', (column) => this.noteRows(column)],
    ['ACTVCODE', (column) => this.codeValueRows(column)],
    ['TASKRSRC', (column) => this.assignmentRows(column)],
    ['TASKACTV', (column) => this.activityCodeRows(column)],
    ['UDFTYPE', (column) => this.userFieldRows(column)],
    ['UDFVALUE', (column) => this.userValueRows(column)],
    ['ROLES', (column) => this.roleRows(column)],
    [
      'RSRC',
      (column) => this.names('resourceNames', column('rsrc_id'), column('rsrc_name'), column('rsrc_short_name')),
    ],
    ['ACTVTYPE', (column) => this.names('codeTypeNames', column('actv_code_type_id'), column('actv_code_type'))],
    ['MEMOTYPE', (column) => this.names('topicNames', column('memo_type_id'), column('memo_type'))],
  ]);

  constructor(
    private readonly records: P6Records,
    private readonly details: Map<string, P6Details>,
    private readonly values: Values,
  ) {}

  private linkRows(column: Columns): RowReader {
    const { values } = this;
    const [successor, predecessor, kind, lag] = ['task_id', 'pred_task_id', 'pred_type', 'lag_hr_cnt'].map(column);
    return (cells) => {
      const predecessorId = cells[predecessor] || null;
      if (predecessorId === null) return;
      const type = values.word(cells[kind], LINK_TYPES) ?? 'FS';
      const lagHours = values.number(cells[lag]);
      this.detailsFor(cells[successor]).predecessors.push({ predecessorId, type, lagHours });
    };
  }

  private noteRows(column: Columns): RowReader {
    const [activityId, topicId, memo] = ['task_id', 'memo_type_id', 'task_memo'].map(column);
    return (cells) => {
      // A stray byte-order mark would pass for evidence of UTF-8.
      const html = this.values.names.add(this.notes.keep(cells[memo]?.replace(/^\xEF\xBB\xBF/, '') ?? ''));
      this.detailsFor(cells[activityId]).notes.push({ topicId: cells[topicId] || null, html });
    };
  }

  private codeValueRows(column: Columns): RowReader {
    const [id, typeId, name, shortName] = ['actv_code_id', 'actv_code_type_id', 'actv_code_name', 'short_name'].map(
      column,
    );
    const parentId = column('parent_actv_code_id');
    return (cells) =>
      this.records.codeValues.set(cells[id] ?? '', {
        typeId: cells[typeId] ?? '',
        parentId: cells[parentId] || null,
        description: this.values.text(cells[name]),
        shortName: this.values.text(cells[shortName]),
      });
  }

  private activityCodeRows(column: Columns): RowReader {
    const [activityId, valueId] = ['task_id', 'actv_code_id'].map(column);
    return (cells) => this.detailsFor(cells[activityId]).codeValueIds.push(cells[valueId] ?? '');
  }

  private userFieldRows(column: Columns): RowReader {
    const [id, table, kind, label] = ['udf_type_id', 'table_name', 'logical_data_type', 'udf_type_label'].map(column);
    return (cells) => {
      const fieldId = cells[id] ?? '';
      const isActivityText =
        cells[table]?.trim().toUpperCase() === 'TASK' && cells[kind]?.trim().toUpperCase() === 'FT_TEXT';
      if (isActivityText) this.records.userFieldNames.set(fieldId, this.values.text(cells[label]));
      else this.otherUserFields.add(fieldId);
    };
  }

  private userValueRows(column: Columns): RowReader {
    const [id, activityId, text] = ['udf_type_id', 'fk_id', 'udf_text'].map(column);
    return (cells) => {
      if (!cells[text]) return;
      const fieldId = cells[id] ?? '';
      if (this.otherUserFields.has(fieldId)) return;
      this.detailsFor(cells[activityId]).userValues.push({ fieldId, text: this.values.text(cells[text]) });
    };
  }

  /** Until a resource is named, its role is all that says which trade does the work. */
  private assignmentRows(column: Columns): RowReader {
    const [activityId, resourceId, roleId] = ['task_id', 'rsrc_id', 'role_id'].map(column);
    return (cells) => this.detailsFor(cells[activityId]).resourceIds.push(cells[resourceId] || roleKey(cells[roleId]));
  }

  private roleRows(column: Columns): RowReader {
    const [id, name] = ['role_id', 'role_name'].map(column);
    return (cells) => this.records.resourceNames.set(roleKey(cells[id]), this.values.text(cells[name]));
  }

  /** An activity's rows come together, so one look-up serves them all. */
  private detailsFor(cell: string | undefined): P6Details {
    if (cell === this.latestCell && this.latest) return this.latest;
    this.latestCell = cell;
    return (this.latest = detailsOf(this.details, cell ?? ''));
  }

  private names(
    list: 'resourceNames' | 'codeTypeNames' | 'topicNames',
    id: number,
    name: number,
    spare = name,
  ): RowReader {
    return (cells) => this.records[list].set(cells[id] ?? '', this.values.text(cells[name] || cells[spare]));
  }
}

function roleKey(cell: string | undefined): string {
  return `role:${cell ?? ''}`;
}
