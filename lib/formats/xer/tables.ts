import { MAX_ACTIVITIES } from '../../io/limits';
import { tooLarge } from '../../io/read-error';
import { emptyRecords, type P6Details, type P6Project, type P6Records } from '../../p6/records';
import { CRITICAL_PATH_TYPES, LAG_CALENDARS } from '../../p6/vocabulary';
import { readCalendarData } from './calendar-data';
import { DetailTables } from './detail-tables';
import type { Columns, RowReader, TableReader } from './rows';
import { taskReader } from './task-table';
import type { Values } from './values';

/** Gathers the tables that a viewer needs, in whatever order they come. */
export class XerTables {
  private readonly records = emptyRecords();
  private readonly details = new Map<string, P6Details>();
  /** The key is `proj_id`. Rows that name no project gather under the empty id. */
  private readonly projects = new Map<string, P6Project>();
  /** The projects that have a PROJECT row, in its order, and whether each was exported. */
  private readonly listed = new Map<P6Project, boolean>();
  private activityCount = 0;
  private otherCount = 0;

  private openTable = '';

  readonly readers: ReadonlyMap<string, TableReader>;

  constructor(private readonly values: Values) {
    this.readers = this.notingOpenTable([
      ['PROJECT', (column) => this.projectRows(column)],
      ['SCHEDOPTIONS', (column) => this.optionRows(column)],
      ['PROJWBS', (column) => this.wbsRows(column)],
      ['CALENDAR', (column) => this.calendarRows(column)],
      ['TASK', (column) => this.taskRows(column)],
      ...Array.from(new DetailTables(this.records, this.details, this.values).readers),
    ]);
  }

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
    const id = cell ?? '';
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
      project.defaultCalendarId = cells[calendarId] || null;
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
        id: cells[id] ?? '',
        parentId: cells[parentId] || null,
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
      const key = cells[id] ?? '';
      this.records.calendars.set(key, {
        id: key,
        name: values.text(cells[name]),
        baseId: cells[baseId] || null,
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
}

function adopt(project: P6Project, unplaced: P6Project): void {
  project.name = unplaced.name || project.name;
  project.wbs = project.wbs.concat(unplaced.wbs);
  project.activities = project.activities.concat(unplaced.activities);
}
