import { MAX_ACTIVITIES } from '../../io/limits';
import { tooLarge } from '../../io/read-error';
import { NoteKeeper } from '../../p6/notes';
import {
  detailsOf,
  emptyRecords,
  userFieldId,
  userValueId,
  type P6Details,
  type P6Project,
  type P6Records,
} from '../../p6/records';
import { CRITICAL_PATH_TYPES, LAG_CALENDARS, LINK_TYPES } from '../../p6/vocabulary';
import { readCalendarData } from './calendar-data';
import type { Cells, Columns, TableReader } from './rows';
import { taskReader } from './task-table';
import { idIn, type Values } from './values';

type RowReader = (cells: Cells) => void;

/** Gathers the tables that a viewer needs, in whatever order they come. */
export class XerTables {
  private readonly records = emptyRecords();
  private readonly details = new Map<string, P6Details>();
  /** By `proj_id`. Rows that name no project gather under the empty id. */
  private readonly projects = new Map<string, P6Project>();
  /** The projects that have a PROJECT row, in its order, and whether each was exported. */
  private readonly listed = new Map<P6Project, boolean>();
  /** User fields of other tables, or that hold no text. Their ids may be those of activities. */
  private readonly otherUserFields = new Set<string>();
  private readonly notes = new NoteKeeper();
  private latest: { cell: string; details: P6Details } | undefined;
  private activityCount = 0;
  private otherCount = 0;

  private openTable = '';

  readonly readers = this.notingOpenTable([
    ['PROJECT', (column) => this.projectRows(column)],
    ['SCHEDOPTIONS', (column) => this.optionRows(column)],
    ['PROJWBS', (column) => this.wbsRows(column)],
    ['CALENDAR', (column) => this.calendarRows(column)],
    ['TASK', (column) => this.taskRows(column)],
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

  constructor(private readonly values: Values) {}

  /** Hears of each line that belongs to no row. */
  readonly lose = (line: string): void => {
    if (this.openTable === 'TASK') this.records.unreadableRows++;
    else this.values.lose(line);
  };

  /** Projects that are only referred to are left out. Work whose PROJECT row is missing is not. */
  finish(): P6Records {
    const listed = Array.from(this.listed.keys());
    const exported = listed.filter((project) => this.listed.get(project));
    const offered = exported.length > 0 ? exported : listed;
    this.projects.forEach((project) => {
      if (project.id !== '' && !this.listed.has(project) && project.activities.length > 0) offered.push(project);
    });
    const unplaced = this.projects.get('');
    if (unplaced && offered.length === 0 && unplaced.activities.length > 0) offered.push(unplaced);
    else if (unplaced && offered.length > 0 && !offered.includes(unplaced)) adopt(offered[0], unplaced);
    const isOffered = new Set(offered);
    return {
      ...this.records,
      projects: offered,
      referredProjects: listed.filter((project) => !isOffered.has(project)),
    };
  }

  private notingOpenTable(readers: [string, TableReader][]): Map<string, TableReader> {
    const noting =
      (name: string, reader: TableReader): TableReader =>
      (column) => {
        this.openTable = name;
        return reader(column);
      };
    return new Map(readers.map(([name, reader]) => [name, noting(name, reader)]));
  }

  /** Projects, WBS nodes and calendars weigh as much as activities. */
  private countOther(): void {
    if (++this.otherCount > MAX_ACTIVITIES) throw tooLarge();
  }

  private project(cell: string | undefined): P6Project {
    const id = idIn(cell) ?? '';
    let project = this.projects.get(id);
    if (!project) {
      this.countOther();
      project = {
        id,
        name: '',
        dataDate: null,
        defaultCalendarId: null,
        usesLongestPath: false,
        criticalFloatHours: null,
        floatBasis: null,
        lagCalendar: null,
        wbs: [],
        activities: [],
        details: this.details,
        baselineActivities: [],
      };
      this.projects.set(id, project);
    }
    return project;
  }

  private projectRows(column: Columns): RowReader {
    const { values } = this;
    const [id, shortName, dataDate, calendarId] = ['proj_id', 'proj_short_name', 'last_recalc_date', 'clndr_id'].map(
      column,
    );
    const [exported, pathType, floatLimit] = ['export_flag', 'critical_path_type', 'critical_drtn_hr_cnt'].map(column);
    return (cells) => {
      const project = this.project(cells[id]);
      project.name ||= values.text(cells[shortName]);
      project.dataDate = values.date(cells[dataDate]);
      project.defaultCalendarId = idIn(cells[calendarId]);
      project.usesLongestPath = values.word(cells[pathType], CRITICAL_PATH_TYPES) === 'longestPath';
      project.criticalFloatHours = values.number(cells[floatLimit]);
      this.listed.set(project, values.flag(cells[exported]) === true);
    };
  }

  private optionRows(column: Columns): RowReader {
    const [id, lagCalendar] = ['proj_id', 'sched_calendar_on_relationship_lag'].map(column);
    return (cells) => (this.project(cells[id]).lagCalendar = this.values.word(cells[lagCalendar], LAG_CALENDARS));
  }

  private wbsRows(column: Columns): RowReader {
    const { values } = this;
    const [id, projectId, parentId, isRoot] = ['wbs_id', 'proj_id', 'parent_wbs_id', 'proj_node_flag'].map(column);
    const [code, name, sequence] = ['wbs_short_name', 'wbs_name', 'seq_num'].map(column);
    return (cells) => {
      const project = this.project(cells[projectId]);
      if (values.flag(cells[isRoot])) {
        project.name = values.text(cells[name]) || project.name;
        return;
      }
      this.countOther();
      project.wbs.push({
        id: idIn(cells[id]) ?? '',
        parentId: idIn(cells[parentId]),
        code: values.text(cells[code]),
        name: values.text(cells[name]),
        sequence: values.number(cells[sequence]),
      });
    };
  }

  private calendarRows(column: Columns): RowReader {
    const { values } = this;
    const [id, name, baseId, isDefault] = ['clndr_id', 'clndr_name', 'base_clndr_id', 'default_flag'].map(column);
    const [dayHours, data] = ['day_hr_cnt', 'clndr_data'].map(column);
    return (cells) => {
      this.countOther();
      const key = idIn(cells[id]) ?? '';
      this.records.calendars.set(key, {
        id: key,
        name: values.text(cells[name]),
        baseId: idIn(cells[baseId]),
        isDefault: values.flag(cells[isDefault]) === true,
        hoursPerDay: values.number(cells[dayHours]),
        ...readCalendarData(cells[data] ?? '', (text) => values.lose(text)),
      });
    };
  }

  private taskRows(column: Columns): RowReader {
    const projectId = column('proj_id');
    const read = taskReader(column, this.values);
    return (cells) => {
      if (++this.activityCount > MAX_ACTIVITIES) throw tooLarge();
      const activity = read(cells, this.activityCount);
      if (activity) this.project(cells[projectId]).activities.push(activity);
      else this.records.unreadableRows++;
    };
  }

  private linkRows(column: Columns): RowReader {
    const { values } = this;
    const [successor, predecessor, kind, lag] = ['task_id', 'pred_task_id', 'pred_type', 'lag_hr_cnt'].map(column);
    return (cells) => {
      const predecessorId = idIn(cells[predecessor]);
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
      const html = this.values.text(this.notes.keep(cells[memo]?.replace(/^\xEF\xBB\xBF/, '') ?? ''));
      this.detailsFor(cells[activityId]).notes.push({ topicId: idIn(cells[topicId]), html });
    };
  }

  private codeValueRows(column: Columns): RowReader {
    const [id, typeId, name, shortName] = ['actv_code_id', 'actv_code_type_id', 'actv_code_name', 'short_name'].map(
      column,
    );
    const parentId = column('parent_actv_code_id');
    return (cells) =>
      this.records.codeValues.set(idIn(cells[id]) ?? '', {
        typeId: idIn(cells[typeId]) ?? '',
        parentId: idIn(cells[parentId]),
        description: this.values.text(cells[name]),
        shortName: this.values.text(cells[shortName]),
      });
  }

  private activityCodeRows(column: Columns): RowReader {
    const [activityId, valueId] = ['task_id', 'actv_code_id'].map(column);
    return (cells) => this.detailsFor(cells[activityId]).codeValueIds.push(idIn(cells[valueId]) ?? '');
  }

  private userFieldRows(column: Columns): RowReader {
    const [id, table, kind, label] = ['udf_type_id', 'table_name', 'logical_data_type', 'udf_type_label'].map(column);
    return (cells) => {
      const fieldId = idIn(cells[id]) ?? '';
      const isActivityText =
        idIn(cells[table])?.toUpperCase() === 'TASK' && idIn(cells[kind])?.toUpperCase() === 'FT_TEXT';
      if (isActivityText) this.records.codeTypeNames.set(userFieldId(fieldId), this.values.text(cells[label]));
      else this.otherUserFields.add(fieldId);
    };
  }

  private userValueRows(column: Columns): RowReader {
    const [id, activityId, text] = ['udf_type_id', 'fk_id', 'udf_text'].map(column);
    return (cells) => {
      const fieldId = idIn(cells[id]) ?? '';
      if (!cells[text] || this.otherUserFields.has(fieldId)) return;
      const valueId = userValueId(this.records, fieldId, this.values.text(cells[text]));
      this.detailsFor(cells[activityId]).codeValueIds.push(valueId);
    };
  }

  /** Until a resource is named, its role is all that says which trade does the work. */
  private assignmentRows(column: Columns): RowReader {
    const [activityId, resourceId, roleId] = ['task_id', 'rsrc_id', 'role_id'].map(column);
    return (cells) =>
      this.detailsFor(cells[activityId]).resourceIds.push(idIn(cells[resourceId]) ?? roleKey(cells[roleId]));
  }

  private roleRows(column: Columns): RowReader {
    const [id, name] = ['role_id', 'role_name'].map(column);
    return (cells) => this.records.resourceNames.set(roleKey(cells[id]), this.values.text(cells[name]));
  }

  /** An activity's rows come together, so one look-up serves them all. */
  private detailsFor(cell = ''): P6Details {
    if (this.latest?.cell !== cell) this.latest = { cell, details: detailsOf(this.details, cell.trim()) };
    return this.latest.details;
  }

  private names(
    list: 'resourceNames' | 'codeTypeNames' | 'topicNames',
    id: number,
    name: number,
    spare = name,
  ): RowReader {
    return (cells) => this.records[list].set(idIn(cells[id]) ?? '', this.values.text(cells[name] || cells[spare]));
  }
}

function roleKey(cell: string | undefined): string {
  return `role:${idIn(cell)}`;
}

function adopt(project: P6Project, unplaced: P6Project): void {
  project.name = unplaced.name || project.name;
  project.wbs = project.wbs.concat(unplaced.wbs);
  project.activities = project.activities.concat(unplaced.activities);
}
