export class CancelledError extends Error {
  constructor() {
    super('Cancelled');
    this.name = 'CancelledError';
  }
}

export interface PacerOptions {
  signal?: { readonly aborted: boolean };
  /** It is called at each pause, with a fraction that never falls. */
  onProgress?: (fraction: number) => void;
  /** How long work may hold the thread. `Infinity` never pauses, which suits the command line. */
  sliceMs?: number;
}

/** Leaves room for one more unit of work within a 50 ms stretch. */
const SLICE_MS = 25;
const ITEMS_PER_CLOCK_READ = 32;

/** What a pacer and all its parts have in common. */
interface Run {
  options: PacerOptions;
  sliceMs: number;
  deadline: number;
  progress: number;
}

/** A share is a stretch of the whole progress bar. */
interface Share {
  start: number;
  length: number;
}

function shareOf(whole: Share, start: number, end: number): Share {
  return { start: whole.start + start * whole.length, length: (end - start) * whole.length };
}

/** Shares the JavaScript thread between long work and the screen: yields by elapsed time, reports progress, cancels. */
export class Pacer {
  private run: Run;
  private whole: Share = { start: 0, length: 1 };
  private current = this.whole;

  constructor(options: PacerOptions = {}) {
    const sliceMs = options.sliceMs ?? SLICE_MS;
    this.run = { options, sliceMs, deadline: Date.now() + sliceMs, progress: 0 };
  }

  /** False where nothing else waits for the thread, as on the command line. */
  get yields(): boolean {
    return this.run.sliceMs !== Infinity;
  }

  /** A pacer to hand on. Its whole bar, with any stages and parts of its own, fills this share of ours. */
  part(start: number, end: number): Pacer {
    const part = new Pacer();
    part.run = this.run;
    part.whole = part.current = shareOf(this.whole, start, end);
    return part;
  }

  /** Later fractions fill this share of the pacer's bar. */
  stage(start: number, end: number): void {
    this.current = shareOf(this.whole, start, end);
    this.report(0);
  }

  /** Await this between chunks, never per field. `fraction` is how much of the stage is done. */
  async step(fraction?: number): Promise<void> {
    const { run } = this;
    if (fraction !== undefined) this.report(fraction);
    if (Date.now() >= run.deadline) {
      run.options.onProgress?.(run.progress);
      // Promises and setImmediate are microtasks on a phone, and only a timer lets a touch through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      run.deadline = Date.now() + run.sliceMs;
    }
    if (run.options.signal?.aborted) throw new CancelledError();
  }

  async each<Item>(items: readonly Item[], visit: (item: Item, index: number) => void): Promise<void> {
    for (let next = 0; next < items.length;) {
      next = this.visitUntilDue(items, next, visit);
      await this.step();
    }
  }

  /** Works like `each` where these items are the whole of the stage's work, so that the bar follows them. */
  async track<Item>(items: readonly Item[], visit: (item: Item, index: number) => void): Promise<void> {
    for (let next = 0; next < items.length;) {
      next = this.visitUntilDue(items, next, visit);
      await this.step(next / items.length);
    }
  }

  // The loop stays outside the async functions, which Hermes runs as slower generators.
  private visitUntilDue<Item>(
    items: readonly Item[],
    from: number,
    visit: (item: Item, index: number) => void,
  ): number {
    let index = from;
    do {
      const stop = Math.min(index + ITEMS_PER_CLOCK_READ, items.length);
      for (; index < stop; index++) visit(items[index], index);
    } while (index < items.length && Date.now() < this.run.deadline);
    return index;
  }

  private report(fraction: number): void {
    const overall = this.current.start + Math.min(fraction, 1) * this.current.length;
    if (overall > this.run.progress) this.run.progress = overall;
  }
}
