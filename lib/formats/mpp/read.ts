import type { ByteSource } from '../../io/byte-source';
import { i32, wideText } from '../../io/ole/binary';
import { CompoundFile } from '../../io/ole/compound-file';
import { unreadable } from '../../io/read-error';
import { assembleProject } from '../../msproject/assemble';
import type { ProjectRecords } from '../../msproject/records';
import type { ReadContext, Reader } from '../reader';
import { readCalendars, weekIn } from './calendars';
import { aliasesIn, mpp9AliasesIn, readLookups } from './custom-fields';
import { readAssignments, readLinks, readResources } from './links-and-staff';
import { mappedTables } from './mapped-tables';
import { mpp8Tables } from './mpp8-tables';
import { checkAccess, propertiesIn, PROPERTY } from './properties';
import { subprojectPathsIn } from './subprojects';
import { readTasks } from './tasks';
import { titleOf } from './title';
import { dateTimeAt } from './values';
import { versionOf } from './version';
import { workReader } from './worked-time';

/** Project files and templates, from Project 98 on. Project stores its computed dates, so nothing is scheduled here. */
export const readMpp: Reader = async (source, context) => {
  const records = await readRecords(source, context);
  context.pacer.stage(0.8, 1);
  return [await assembleProject(records, context.pacer)];
};

async function readRecords(source: ByteSource, context: ReadContext): Promise<ProjectRecords> {
  const { pacer } = context;
  pacer.stage(0, 0.05);
  const file = await CompoundFile.open(source, pacer);
  const version = versionOf((await file.read([['\x01CompObj']], pacer))[0]);
  const { format, rootProperties, dataStorage } = version;
  const [root] = await file.read([rootProperties ? [rootProperties] : null], pacer);
  const unmask = checkAccess(propertiesIn(root, format), format);
  const [summary, settingsStream, taskSettings] = await file.read(
    [['\x05SummaryInformation'], [dataStorage, 'Props'], format > 9 ? [dataStorage, 'TBkndTask', 'Props'] : null],
    pacer,
  );
  if (settingsStream.size === 0) throw unreadable('damaged');
  const settings = propertiesIn(unmask(settingsStream), format);
  const open = format === 8 ? mpp8Tables(file, version, pacer) : mappedTables(file, version, settings, unmask, context);

  pacer.stage(0.05, 0.1);
  const lookups = await readLookups(open, format, context);
  const tasks = await readTasks(open, lookups, format, context);
  const paths = subprojectPathsIn(settings(PROPERTY.subprojects));
  await pacer.each(paths.size > 0 ? tasks : [], (task) => {
    if (task.otherFile !== undefined) task.otherFile = paths.get(task.uid) || task.otherFile;
  });
  pacer.stage(0.65, 0.72);
  const links = await readLinks(open, context);
  pacer.stage(0.72, 0.78);
  const assignments = await readAssignments(open, context);
  pacer.stage(0.78, 0.8);
  return {
    title: await titleOf(summary, settings(PROPERTY.title)),
    statusDate: dateTimeAt(settings(PROPERTY.statusDate), 0),
    savedAt: dateTimeAt(settings(PROPERTY.lastSaved), 0),
    minutesPerDay: i32(settings(PROPERTY.minutesPerDay), 0),
    calendarUid: null,
    calendarName: wideText(settings(PROPERTY.calendarName)),
    defaultWeek: format === 8 ? null : weekIn(settings(PROPERTY.defaultWeek), format),
    calendars: await readCalendars(open, format, context),
    tasks,
    links,
    resources: await readResources(open, context),
    assignments,
    readWork: format === 8 ? undefined : workReader(open, context),
    aliases:
      format === 9
        ? mpp9AliasesIn(settings(PROPERTY.mpp9Aliases))
        : aliasesIn(propertiesIn(unmask(taskSettings), format)(PROPERTY.aliases)),
    lookupValues: lookups.values,
  };
}
