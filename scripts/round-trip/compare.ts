import type { Loss } from '@/lib/formats/writer';
import type { Project } from '@/lib/model/schedule';
import { isoWallTime, type WallTime } from '@/lib/model/wall-time';
import { wbsPath } from '@/lib/model/wbs-path';

export type ExportFormat = 'MSPDI' | 'XER' | 'MPX';

/** The compared part of a `dump` line. The peer leaves out what it cannot read. */
export interface DumpedProject {
  name?: string;
  activities: { id: string; name?: string; wbs?: string[]; start?: Time; finish?: Time; percentComplete: number }[];
  relations: { predecessorId: string; successorId: string; type: string; lagDays?: number }[];
}

type Time = string | null;

export interface Reading {
  format: ExportFormat;
  isPeer: boolean;
  /** What the writer said that it left out. */
  losses: readonly Loss[];
}

/** The only differences that pass. */
export const ALLOWANCES = {
  wholePercent: 'Project holds whole percentages',
  oneLine: 'a name is one line, without control characters or outer spaces',
  shortened: 'a name is cut to the length that the format holds, and the export says so',
  codePage: 'a character is in no code page that fits the rest, and the export says so',
  summaryLink: 'P6 cannot link WBS nodes, and the export says so',
  peerText: 'the peer leaves out XER and MPX text in a non-Western code page',
  peerSummaryLink: 'the peer does not list links of summary rows',
};

export type Allowance = keyof typeof ALLOWANCES;

const LAG_TOLERANCE_DAYS = 0.005;
const PERCENT_TOLERANCE = 0.01;
const NAME_LENGTHS = { MSPDI: [255], MPX: [255], XER: [100, 120] };

/** Holds a project against what a reader made of its export. */
export class Comparison {
  readonly differences: string[] = [];
  readonly allowed: Allowance[] = [];

  constructor(
    private readonly source: Project,
    read: DumpedProject,
    private readonly reading: Reading,
  ) {
    if (source.name !== '') this.compareName('project name', source.name, read.name);
    // Every writer numbers the activities in their order.
    const activities = read.activities.slice().sort((a, b) => Number(a.id) - Number(b.id));
    if (activities.length !== source.activities.length) {
      this.differ('activities', source.activities.length, activities.length);
      return;
    }
    activities.forEach((activity, index) => this.compareActivity(index, activity));
    this.compareLinks(activities, read.relations);
  }

  private compareActivity(index: number, read: DumpedProject['activities'][number]): void {
    const { code, name, wbsId, start, finish, percentComplete } = this.source.activities[index];
    this.compareName(`${code} name`, name, read.name);
    const path = wbsPath(this.source, wbsId).map((node) => node.name);
    if (!read.wbs) this.compareName(`${code} WBS`, path.join(), undefined);
    else if (read.wbs.length !== path.length) this.differ(`${code} WBS`, path, read.wbs);
    else read.wbs.forEach((level, depth) => this.compareName(`${code} WBS`, path[depth], level));
    this.compareTime(`${code} start`, start, read.start);
    this.compareTime(`${code} finish`, finish, read.finish);

    if (Math.abs(read.percentComplete - percentComplete) <= PERCENT_TOLERANCE) return;
    const whole = Math.min(Math.round(percentComplete), percentComplete < 100 ? 99 : 100);
    if (this.reading.format !== 'XER' && read.percentComplete === whole) this.allowed.push('wholePercent');
    else this.differ(`${code} percent`, percentComplete, read.percentComplete);
  }

  private compareTime(what: string, expected: WallTime | null, read: Time | undefined): void {
    const text = expected === null ? null : isoWallTime(expected);
    // The peer prints an MPX midnight as the date alone.
    if (text !== (read?.length === 10 ? `${read}T00:00` : (read ?? null))) this.differ(what, text, read);
  }

  private compareName(what: string, expected: string, read: string | undefined): void {
    if (expected === read) return;
    const allowance = this.allowanceForName(expected, read);
    if (allowance) this.allowed.push(allowance);
    else this.differ(what, expected, read);
  }

  private allowanceForName(expected: string, read: string | undefined): Allowance | null {
    const { format, isPeer } = this.reading;
    if (read === undefined) return isPeer && format !== 'MSPDI' && /[^\0-\x7F]/.test(expected) ? 'peerText' : null;
    const line = expected.replace(/[\0-\x1F\x7F]+/g, ' ');
    const text = read.trim();
    if (line.trim() === text) return 'oneLine';
    const cuts = this.lost('shortenedTexts') > 0 ? NAME_LENGTHS[format].map((end) => line.slice(0, end).trim()) : [];
    if (cuts.includes(text)) return 'shortened';
    const readCharacters = Array.from(text);
    const fits = (candidate: string): boolean =>
      Array.from(candidate, (own, at) => (own > '\x7F' && readCharacters[at] === '?' ? '?' : own)).join('') === text;
    return this.lost('characters') > 0 && [line.trim(), ...cuts].some(fits) ? 'codePage' : null;
  }

  private compareLinks(activities: DumpedProject['activities'], relations: DumpedProject['relations']): void {
    const keysOf = (list: readonly { id: string }[]): ((link: DumpedProject['relations'][number]) => string) => {
      const codes = new Map(list.map(({ id }, index) => [id, `#${index + 1}`]));
      const end = (id: string): string => codes.get(id) ?? 'summary';
      return (link) => `${end(link.predecessorId)} ${link.type} ${end(link.successorId)}`;
    };
    const unmatched = new Map<string, (number | undefined)[]>();
    const readKey = keysOf(activities);
    relations.forEach((link) => unmatched.set(readKey(link), [...(unmatched.get(readKey(link)) ?? []), link.lagDays]));

    const sourceKey = keysOf(this.source.activities);
    for (const link of this.source.relations) {
      const key = sourceKey(link);
      const lags = unmatched.get(key) ?? [];
      const match = lags.findIndex((lag) => lag !== undefined && Math.abs(lag - link.lagDays) <= LAG_TOLERANCE_DAYS);
      const isOfSummary = key.includes('summary');
      if (match >= 0) lags.splice(match, 1);
      else if (isOfSummary && this.reading.format === 'XER' && this.lost('links') > 0) this.allowed.push('summaryLink');
      else if (isOfSummary && this.reading.isPeer) this.allowed.push('peerSummaryLink');
      else this.differ(`lag of link ${key}`, link.lagDays, lags.splice(0, 1)[0]);
    }
    unmatched.forEach((lags, key) => lags.forEach((lag) => this.differ(`lag of link ${key}`, undefined, lag)));
  }

  private lost(kind: Loss['kind']): number {
    return this.reading.losses.find((loss) => loss.kind === kind)?.count ?? 0;
  }

  private differ(what: string, expected: unknown, read: unknown): void {
    this.differences.push(`${what}: expected ${JSON.stringify(expected)}, read ${JSON.stringify(read)}`);
  }
}
