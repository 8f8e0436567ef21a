import type { Pacer } from '../io/pacer';
import type { Resource } from '../model/schedule';
import type { ProjectRecords } from './records';

/** The resources of a project and of those inserted in it. One that several plans name alike is one resource. */
export class Staff {
  readonly resources: Resource[] = [];
  private readonly ofEarlierPlans = new Map<string, Resource>();
  private noted = 0;

  /** Gives the resource ids of each task, by unique ID. A resource without a name is Project's stand-in for nobody. */
  async add(records: ProjectRecords, idPrefix: string, pacer: Pacer): Promise<Map<number, string[]>> {
    const { resources, ofEarlierPlans } = this;
    await pacer.each(resources.slice(this.noted), (resource) => ofEarlierPlans.set(labelOf(resource), resource));
    this.noted = resources.length;
    const idsByUid = new Map<number, string>();
    await pacer.each(records.resources, ({ uid, name, group }) => {
      if (name.trim() === '') return;
      const resource = { id: idPrefix + uid, name, trade: group?.trim() || null };
      const known = ofEarlierPlans.get(labelOf(resource));
      if (!known) resources.push(resource);
      idsByUid.set(uid, (known ?? resource).id);
    });
    const idsByTask = new Map<number, string[]>();
    await pacer.each(records.assignments, ({ taskUid, resourceUid }) => {
      const id = idsByUid.get(resourceUid);
      if (id === undefined) return;
      const ids = idsByTask.get(taskUid);
      if (ids) ids.push(id);
      else idsByTask.set(taskUid, [id]);
    });
    return idsByTask;
  }
}

function labelOf({ name, trade }: Resource): string {
  return `${name}\0${trade ?? ''}`;
}
