import { unreadable } from '../../io/read-error';
import { readXml } from '../../io/xml/read-xml';
import { assembleProject } from '../../msproject/assemble';
import type { Reader } from '../reader';
import { Projects } from './projects';
import { MSPDI } from './values';

export const readMspdi: Reader = async (source, context) => {
  const { pacer } = context;
  const projects = new Projects(source, context);
  pacer.stage(0, 0.9);
  await readXml(source, context, MSPDI, projects.rootShape());
  const records = await projects.finish();
  // Build files and the like have a root of the same name.
  if (records.tasks.length === 0 && records.calendars.length === 0 && !records.title) throw unreadable('otherXml');
  pacer.stage(0.9, 1);
  return [await assembleProject(records, pacer)];
};
