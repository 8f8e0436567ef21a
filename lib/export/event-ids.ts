import sha256 from 'crypto-js/sha256';

import type { Pacer } from '../io/pacer';
import type { Activity } from '../model/schedule';
import { pathText } from '../queries/place';
import type { ExportRequest } from './exporter';

const ROW_NUMBER = /^\d*$/;

/**
 * A calendar replaces an event that has a known UID, so it must outlive updates and differ between jobs. A P6 activity
 * ID does. Project's ID is a row number, which moves when rows are added, so there the name and the place stand in.
 */
export async function createEventIds(
  { project, fileName }: ExportRequest,
  pacer: Pacer,
): Promise<(activity: Activity) => string> {
  const paths = new Map<string | null, string>();
  const identityOf = ({ code, name, wbsId }: Activity): string => {
    if (!ROW_NUMBER.test(code)) return code;
    if (!paths.has(wbsId)) paths.set(wbsId, pathText(project, wbsId));
    return `${paths.get(wbsId)}\n${name}`;
  };

  // Twins are numbered over the whole project, so that no filter changes a UID.
  const counts = new Map<string, number>();
  const twinNumbers = new Map<Activity, number>();
  await pacer.each(project.activities, (activity) => {
    const identity = identityOf(activity);
    const before = counts.get(identity) ?? 0;
    counts.set(identity, before + 1);
    if (before > 0) twinNumbers.set(activity, before);
  });

  return (activity) => {
    const key = JSON.stringify([project.name || fileName, identityOf(activity), twinNumbers.get(activity) ?? 0]);
    return `${sha256(key).toString().slice(0, 32)}@schedule-viewer`;
  };
}
