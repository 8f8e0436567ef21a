import { MAX_ACTIVITIES } from '../../io/limits';
import type { Pacer } from '../../io/pacer';
import { tooLarge } from '../../io/read-error';
import { element, record, type Shape } from '../../io/xml/shape';
import { NoteKeeper } from '../../p6/notes';
import {
  detailsOf,
  type FloatBasis,
  type P6Activity,
  type P6Details,
  type P6Project,
  type P6Records,
} from '../../p6/records';
import { ACTIVITY, activityOf, BASELINE_ACTIVITY, type ActivityValues } from './activities';
import type { PmxmlValues } from './values';

const PROJECT_TEXTS = [
  '@external',
  'ObjectId',
  'Id',
  'Name',
  'DataDate',
  'ActivityDefaultCalendarObjectId',
  'CurrentBaselineProjectObjectId',
  'CriticalActivityPathType',
  'CriticalActivityFloatLimit',
  'CriticalActivityFloatThreshold',
] as const;

/** P6 numbers roles and resources separately. */
export const ROLE_PREFIX = 'role:';
const MAX_PROJECTS = 10_000;

type Contents = Pick<P6Project, 'wbs' | 'activities' | 'details'>;

const noContents = (): Contents => ({ wbs: [], activities: [], details: new Map() });

/** Gathers projects and their baselines. What a project holds is visited before the project itself. */
export class Projects {
  private contents = noContents();
  private activityCount = 0;
  private readonly baselineIds = new Map<P6Project, string | undefined>();
  private readonly baselines = new Map<string | undefined, ActivityValues[]>();

  constructor(
    private readonly records: P6Records,
    private readonly read: PmxmlValues,
  ) {}

  /** `shared` are the kinds of record that stand both in a project and at the top of the file. */
  projectShape(shared: Record<string, Shape>): Shape {
    const { read, records } = this;
    const shape = element(PROJECT_TEXTS, {
      ...shared,
      WBS: this.wbsShape(),
      Activity: this.activityShape(),
      ...this.detailShapes(),
      ScheduleOptions: element(['ComputeTotalFloatType', 'RelationshipLagCalendar']),
    });
    return record(shape, (values) => {
      const { contents } = this;
      this.contents = noContents();
      const project: P6Project = {
        id: values.ObjectId ?? `row:${records.projects.length + 1}`,
        name: values.Name ?? values.Id ?? '',
        dataDate: read.time(values.DataDate),
        defaultCalendarId: values.ActivityDefaultCalendarObjectId ?? null,
        usesLongestPath: read.criticalPathType(values.CriticalActivityPathType) === 'longestPath',
        criticalFloatHours: read.number(values.CriticalActivityFloatLimit ?? values.CriticalActivityFloatThreshold),
        floatBasis: floatBasisOf(values.ScheduleOptions?.[0].ComputeTotalFloatType ?? ''),
        lagCalendar: read.lagCalendar(values.ScheduleOptions?.[0].RelationshipLagCalendar),
        baselineActivities: [],
        ...contents,
      };
      // An external project is a stub that only holds the far ends of links.
      const list = read.flag(values['@external']) ? records.referredProjects : records.projects;
      if (list.push(project) > MAX_PROJECTS) throw tooLarge();
      this.baselineIds.set(project, values.CurrentBaselineProjectObjectId);
    });
  }

  baselineShape(): Shape {
    const activities: ActivityValues[] = [];
    const Activity = record(BASELINE_ACTIVITY, (values) => {
      if (activities.push(values) > MAX_ACTIVITIES) throw tooLarge();
    });
    return record(element(['ObjectId'], { Activity }), ({ ObjectId }) => {
      const own = activities.splice(0);
      if (ObjectId !== undefined) this.baselines.set(ObjectId, own);
    });
  }

  /** Call this at the end of the file, since a baseline can stand before or after its project. */
  async attachBaselines(pacer: Pacer): Promise<void> {
    for (const project of this.records.projects) {
      const id = this.baselineIds.get(project);
      const activities: P6Activity[] = [];
      await pacer.each(this.baselines.get(id) ?? [], (values, index) =>
        activities.push(activityOf(values, index, this.read)),
      );
      // A baseline belongs to one project.
      this.baselines.delete(id);
      project.baselineActivities = activities;
    }
  }

  private wbsShape(): Shape {
    return record(element(['ObjectId', 'ParentObjectId', 'Code', 'Name', 'SequenceNumber']), (node) => {
      if (node.ObjectId === undefined) return;
      this.contents.wbs.push({
        id: node.ObjectId,
        parentId: node.ParentObjectId ?? null,
        code: node.Code ?? '',
        name: node.Name ?? '',
        sequence: this.read.number(node.SequenceNumber),
      });
    });
  }

  private activityShape(): Shape {
    return record(ACTIVITY, (values) => {
      if (Object.keys(values).length === 0) {
        this.records.unreadableRows++;
        return;
      }
      if (++this.activityCount > MAX_ACTIVITIES) throw tooLarge();
      const { activities, details } = this.contents;
      const activity = activityOf(values, activities.length, this.read);
      activities.push(activity);
      if (!values.Code && !values.UDF) return;
      const { codeValueIds, userValues } = detailsOf(details, activity.id);
      values.Code?.forEach(({ ValueObjectId }) => ValueObjectId && codeValueIds.push(ValueObjectId));
      values.UDF?.forEach(({ TypeObjectId: fieldId, TextValue: text }) => {
        if (fieldId && text) userValues.push({ fieldId, text });
      });
    });
  }

  private detailShapes(): Record<string, Shape> {
    const { read } = this;
    const of = (activityId: string): P6Details => detailsOf(this.contents.details, activityId);
    const notes = new NoteKeeper();
    const link = element(
      ['PredecessorActivityObjectId', 'SuccessorActivityObjectId', 'Type', 'Lag'],
      {},
      { Type: 'Finish to Start', Lag: '0' },
    );
    return {
      ResourceAssignment: record(element(['ActivityObjectId', 'ResourceObjectId', 'RoleObjectId']), (values) => {
        const { ActivityObjectId: activityId, ResourceObjectId, RoleObjectId } = values;
        // A role stands in until somebody is named for it.
        const resourceId = ResourceObjectId ?? (RoleObjectId && ROLE_PREFIX + RoleObjectId);
        if (activityId && resourceId) of(activityId).resourceIds.push(resourceId);
      }),
      ActivityNote: record(element(['ActivityObjectId', 'NotebookTopicObjectId', 'Note']), (values) => {
        const { ActivityObjectId: activityId, NotebookTopicObjectId: topicId = null, Note: html } = values;
        if (activityId && html) of(activityId).notes.push({ topicId, html: notes.keep(html) });
      }),
      Relationship: record(link, (values) => {
        const { PredecessorActivityObjectId: predecessorId, SuccessorActivityObjectId: successorId } = values;
        if (!predecessorId || !successorId) return;
        const type = read.linkType(values.Type) ?? 'FS';
        of(successorId).predecessors.push({ predecessorId, type, lagHours: read.number(values.Lag) });
      }),
    };
  }
}

/** P6 spells the choice out, as in "Start Float = Late Start - Early Start". */
function floatBasisOf(choice: string): FloatBasis {
  if (/^smallest/i.test(choice)) return 'smallest';
  return /^start/i.test(choice) ? 'start' : 'finish';
}
