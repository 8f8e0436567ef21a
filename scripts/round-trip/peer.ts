import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The peer writes lines like `cli dump`, less what it cannot read, such as text in a non-Western code page. */
interface Dump {
  format?: string;
  error?: string;
  projects?: { name?: string; activities: DumpedRow[]; relations: DumpedRow[] }[];
}

type DumpedRow = Record<string, unknown>;

const DAYS_TOLERANCE = 0.01;
const ACTIVITY_FIELDS = [
  ...['name', 'wbs', 'start', 'finish', 'actualStart', 'actualFinish', 'baselineFinish'],
  ...['durationDays', 'percentComplete', 'totalFloatDays', 'isMilestone', 'resources', 'workdays'],
];

/** Gives one line for each file. */
export async function peerDumps(command: string, paths: string[]): Promise<string[]> {
  const { stdout } = await promisify(execFile)(command, paths, { maxBuffer: Infinity });
  return stdout.trim().split('\n');
}

/** Lists where the peer reads an export otherwise than we do. */
export function peerFaults(ourLine: string, peerLine = '{"error":"no output"}'): string[] {
  const [ours, peers] = [ourLine, peerLine].map((line) => JSON.parse(line) as Dump);
  if (peers.projects?.length !== 1) return [`peer: ${peers.error ?? `${peers.projects?.length} projects`}`];
  const [own, read] = [ours.projects![0], peers.projects[0]];
  const faults: string[] = [];
  const compare = (what: string, expected: unknown, value: unknown): void => {
    if (value === undefined || isAlike(expected, value)) return;
    faults.push(`peer: ${what}: expected ${JSON.stringify(expected)}, read ${JSON.stringify(value)}`);
  };

  compare('name', own.name, read.name);
  compare('activities', own.activities.length, read.activities.length);
  const activities = new Map(read.activities.map((activity) => [activity.id, activity]));
  for (const activity of own.activities) {
    const twin = activities.get(activity.id);
    // The export reports this loss, and the round trip checks that it does.
    if (twin && ours.format === 'XER' && !activity.actualStart && !activity.actualFinish) delete twin.percentComplete;
    if (!twin) compare(`activity ${activity.id}`, activity.name, null);
    else ACTIVITY_FIELDS.forEach((field) => compare(`activity ${activity.id} ${field}`, activity[field], twin[field]));
  }

  const keyOf = (link: DumpedRow): string => `${link.predecessorId} ${link.type} ${link.successorId}`;
  const lags = new Map(read.relations.map((link) => [keyOf(link), link.lagDays]));
  // The peer lists no links of summary rows, and a repeated link once.
  const links = own.relations.filter((link) => activities.has(link.predecessorId) && activities.has(link.successorId));
  const ownLags = new Map(links.map((link) => [keyOf(link), link.lagDays]));
  compare('links', ownLags.size, lags.size);
  ownLags.forEach((lag, key) => compare(`link ${key}`, lag, lags.has(key) ? lags.get(key) : null));
  return faults;
}

function isAlike(expected: unknown, read: unknown): boolean {
  if (typeof expected === 'number' && typeof read === 'number') return Math.abs(expected - read) <= DAYS_TOLERANCE;
  // The peer prints an MPX midnight as the date alone, and a name that two resources share once.
  if (expected === `${read}T00:00`) return true;
  const textOf = (value: unknown): string => JSON.stringify(Array.isArray(value) ? [...new Set(value)] : value);
  return textOf(expected) === textOf(read);
}
