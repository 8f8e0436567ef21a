import { ReadError } from '@/lib/io/read-error';
import type { Project, Schedule } from '@/lib/model/schedule';
import { oneLine } from '@/lib/wording/plain-text';
import type { Wording } from '@/lib/wording/wording';

import { Failure } from './failure';
import { readScheduleFile, type FileOptions } from './file-source';

/** Words a refusal as the app does. */
export async function openSchedule(file: string, options: FileOptions, wording: Wording): Promise<Schedule> {
  try {
    return await readScheduleFile(file, options);
  } catch (error) {
    if (!(error instanceof ReadError)) throw error;
    const cause = error.reason === null ? '' : `\n${wording.t(`cause.${error.reason}`, { detail: error.detail })}`;
    throw new Failure(wording.t(`error.${error.code}`) + cause);
  }
}

/** With `--since`, one `--encoding` serves two files, so it must spare the one whose text reads right without it. */
export async function openOneOfTwo(file: string, options: FileOptions, wording: Wording): Promise<Schedule> {
  const { encoding } = options;
  try {
    const schedule = await openSchedule(file, { ...options, encoding: null, fallbackEncoding: encoding }, wording);
    const isXml = schedule.format === 'MSPDI' || schedule.format === 'PMXML';
    const isMisdeclared = isXml && encoding !== null && schedule.warnings.assumedEncoding !== null;
    return isMisdeclared ? await openSchedule(file, options, wording) : schedule;
  } catch (error) {
    if (!(error instanceof Failure) || error.message.includes(file)) throw error;
    throw new Failure(`${file}: ${error.message}`);
  }
}

export function chooseProject(projects: Project[], number: number | null, wording: Wording): Project {
  if (number === null ? projects.length === 1 : number <= projects.length) return projects[(number ?? 1) - 1];
  const lines = projects.map(({ name, activities }, index) => {
    const count = wording.t('unit.activities', { count: activities.length });
    return `  ${index + 1}  ${oneLine(name) || wording.t('project.unnamed')} (${count})`;
  });
  const problem = number === null ? 'This file holds several projects.' : `This file has no project ${number}.`;
  throw new Failure([`${problem} Choose one with --project N:`, ...lines].join('\n'));
}
