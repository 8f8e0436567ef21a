import type { Pacer } from '../../io/pacer';
import type { Decode } from '../../io/text/decoder';
import type { P6Activity, P6Records, P6WbsNode } from '../../p6/records';

/** Turns every kept field from the file's bytes into text, in place. */
export async function decodeRecords(
  records: P6Records,
  oddNames: ReadonlySet<string>,
  decode: Decode,
  pacer: Pacer,
): Promise<void> {
  const text = (field: string): string => decode(field).replace(/""/g, '"').replace(/\x7F+/g, '\n');
  const decoded = new Map<string, string>();
  await pacer.each(Array.from(oddNames), (field) => decoded.set(field, text(field).replace(/[\0-\x1F]+/g, ' ')));
  const name = (field: string): string => (decoded.get(field) ?? field).trim();
  const decodeRow = (row: P6Activity | P6WbsNode): void => {
    row.code = name(row.code);
    row.name = name(row.name);
  };

  for (const project of [...records.projects, ...records.referredProjects]) {
    project.name = name(project.name);
    await pacer.each(project.wbs, decodeRow);
    await pacer.each(project.activities, decodeRow);
  }
  // Every project of an XER shares one map of details.
  await pacer.each(Array.from(records.projects[0]?.details.values() ?? []), ({ notes, userValues }) => {
    for (let i = 0; i < userValues.length; i++) userValues[i].text = name(userValues[i].text);
    for (let i = 0; i < notes.length; i++) notes[i].html = text(notes[i].html);
  });
  for (const names of [records.resourceNames, records.codeTypeNames, records.userFieldNames, records.topicNames]) {
    await pacer.each(Array.from(names.keys()), (id) => names.set(id, name(names.get(id)!)));
  }
  await pacer.each(Array.from(records.calendars.values()), (calendar) => (calendar.name = name(calendar.name)));
  await pacer.each(Array.from(records.codeValues.values()), (value) => {
    value.description = name(value.description);
    value.shortName = name(value.shortName);
  });
}
