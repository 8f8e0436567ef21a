import { i32, u16 } from '../../io/ole/binary';
import type { AssignmentRecord, LinkRecord, ResourceRecord } from '../../msproject/records';
import { DURATION_UNIT, isElapsedUnit, isPercentUnit, linkTypeOf, TENTHS_PER_MINUTE } from '../../msproject/vocabulary';
import type { ReadContext } from '../reader';
import { ASSIGNMENT, LINK, RESOURCE } from './fields';
import { column, readRows, textColumn, type OpenTable } from './table';

export async function readLinks(open: OpenTable, { pacer }: ReadContext): Promise<LinkRecord[]> {
  const table = await open('TBkndCons', LINK.uid, Object.values(LINK));
  const predecessorUid = column(table, LINK.predecessorUid, i32, -1);
  const successorUid = column(table, LINK.successorUid, i32, -1);
  const type = column(table, LINK.type, u16, -1);
  const lag = column(table, LINK.lag, i32, 0);
  const lagUnit = column(table, LINK.lagUnit, u16, DURATION_UNIT.days);
  return readRows(table, pacer, (row) => {
    if (row.isBlank) return null;
    const unit = lagUnit(row);
    const isPercent = isPercentUnit(unit);
    return {
      predecessorUid: predecessorUid(row),
      successorUid: successorUid(row),
      type: linkTypeOf(type(row)),
      lag: isPercent ? lag(row) : lag(row) / TENTHS_PER_MINUTE,
      isPercent,
      isElapsed: isElapsedUnit(unit),
    };
  });
}

export async function readResources(open: OpenTable, { pacer, warnings }: ReadContext): Promise<ResourceRecord[]> {
  const table = await open('TBkndRsc', RESOURCE.uid, Object.values(RESOURCE));
  const name = textColumn(table, RESOURCE.name, warnings);
  const group = textColumn(table, RESOURCE.group, warnings);
  return readRows(table, pacer, (row) => (row.isBlank ? null : { uid: row.uid, name: name(row), group: group(row) }));
}

export async function readAssignments(open: OpenTable, { pacer }: ReadContext): Promise<AssignmentRecord[]> {
  const table = await open('TBkndAssn', ASSIGNMENT.uid, Object.values(ASSIGNMENT));
  const taskUid = column(table, ASSIGNMENT.taskUid, i32, -1);
  const resourceUid = column(table, ASSIGNMENT.resourceUid, i32, -1);
  return readRows(table, pacer, (row) =>
    row.isBlank ? null : { taskUid: taskUid(row), resourceUid: resourceUid(row) },
  );
}
