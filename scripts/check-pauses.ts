import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readScheduleFile } from '@/cli/file-source';
import { isWorkingDay } from '@/lib/model/calendar';
import type { Activity } from '@/lib/model/schedule';
import { firstDayOf, lastDayOf } from '@/lib/model/span';
import { isoDay } from '@/lib/model/wall-time';
import { dayMarksOf } from '@/lib/queries/day-marks';

const USAGE = `Usage: tsx scripts/check-pauses.ts FOLDER
FOLDER/pauses.tsv lists, under a heading line, a file, an activity's id and its idle working days with commas between.
Each of those days must be drawn idle, and no other working day of that activity.`;

async function main([folder, ...others]: string[]): Promise<number> {
  if (!folder || others.length > 0) {
    console.error(USAGE);
    return 2;
  }
  const lines = readFileSync(join(folder, 'pauses.tsv'), 'utf8').trim().split(/\r?\n/).slice(1);
  let dayCount = 0;
  let failures = 0;
  for (const line of lines) {
    const [file, id, days] = line.split('\t');
    const expected = days.split(',');
    const { projects } = await readScheduleFile(join(folder, file), { encoding: null, mayGuess: true });
    const activity = projects.flatMap(({ activities }) => activities).find((one) => one.id === id);
    const drawn = activity ? idleWorkingDaysOf(activity).join(',') : 'no such activity';
    dayCount += expected.length;
    if (drawn === days) continue;
    failures++;
    console.log(`FAIL ${file} ${id}\n  expected ${days}\n  drawn    ${drawn}`);
  }
  console.log(`${lines.length - failures} passed, ${failures} failed (${dayCount} idle days)`);
  return failures > 0 || lines.length === 0 ? 1 : 0;
}

function idleWorkingDaysOf(activity: Activity): string[] {
  const first = firstDayOf(activity);
  if (first === null) return [];
  return dayMarksOf(activity, first, lastDayOf(activity)! + 1 - first).flatMap((mark, index) =>
    mark === 'idle' && isWorkingDay(activity.calendar, first + index) ? [isoDay(first + index)] : [],
  );
}

void main(process.argv.slice(2)).then((code) => (process.exitCode = code));
