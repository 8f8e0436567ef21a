import type { Loss, LossKind } from '@/lib/writing/losses';

interface Difference {
  /** The activity, link or other thing that a loss would count. */
  subject: string;
  text: string;
  /** The losses that would explain it. With none, it is a fault. */
  causes: readonly LossKind[];
  /** It follows from other values, so it does not show that a loss is real. */
  isDerived: boolean;
}

/** These count texts, characters or days, where a difference names the activity or calendar that has them. */
const COUNTED_OTHERWISE: readonly LossKind[] = [
  'characters',
  'shortenedTexts',
  'changedTexts',
  'codeTypes',
  'codeParents',
  'calendarDays',
  'workingHours',
  'assignments',
];

/** Holds what changed in a round trip against what the export said would change. */
export class Ledger {
  private readonly differences: Difference[] = [];

  differ(subject: string, field: string, expected: unknown, read: unknown, causes: readonly LossKind[] = []): void {
    const text = `${subject} ${field}: expected ${JSON.stringify(expected)}, read ${JSON.stringify(read)}`;
    this.differences.push({ subject, text, causes, isDerived: subject === 'Overview' });
  }

  /** Lists each difference that no reported loss explains, and each loss whose count the differences do not bear out. */
  faults(losses: readonly Loss[]): string[] {
    const reported = new Set(losses.map(({ kind }) => kind));
    const faults = this.differences.flatMap(({ text, causes }) =>
      causes.some((kind) => reported.has(kind)) ? [] : text,
    );
    for (const { kind, count } of losses) {
      const possible = this.differences.filter(({ causes, isDerived }) => !isDerived && causes.includes(kind));
      const certain = possible.filter(({ causes }) => causes.every((cause) => cause === kind || !reported.has(cause)));
      const [least, most] = [certain, possible].map((list) => new Set(list.map(({ subject }) => subject)).size);
      const isTrue = COUNTED_OTHERWISE.includes(kind) ? most > 0 : count >= least && count <= most;
      if (!isTrue) faults.push(`${kind}: reported ${count}, found ${least === most ? most : `${least} to ${most}`}`);
    }
    return faults;
  }
}
