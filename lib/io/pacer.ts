export class CancelledError extends Error {
  constructor() {
    super('Cancelled');
    this.name = 'CancelledError';
  }
}

export interface PacerOptions {
  signal?: { readonly aborted: boolean };
  /** Called at each pause, with a fraction that never falls. */
  onProgress?: (fraction: number) => void;
  /** How long work may hold the thread. `Infinity` never pauses, which suits the command line. */
  sliceMs?: number;
}

/** Leaves room for one more unit of work within a 50 ms stretch. */
const SLICE_MS = 25;
const ITEMS_PER_CLOCK_READ = 32;

/** Shares the JavaScript thread between long work and the screen: yields by elapsed time, reports progress, cancels. */
export class Pacer {
  private readonly sliceMs: number;
  private deadline: number;
  private stageStart = 0;
  private stageEnd = 1;
  private progress = 0;

  constructor(private readonly options: PacerOptions = {}) {
    this.sliceMs = options.sliceMs ?? SLICE_MS;
    this.deadline = Date.now() + this.sliceMs;
  }

  /** Later fractions fill this share of the whole bar. */
  stage(start: number, end: number): void {
    this.stageStart = start;
    this.stageEnd = end;
    this.report(0);
  }

  /** Await this between chunks, never per field. `fraction` is how much of the stage is done. */
  async step(fraction?: number): Promise<void> {
    if (fraction !== undefined) this.report(fraction);
    if (Date.now() >= this.deadline) {
      this.options.onProgress?.(this.progress);
      // A timer, because promises and setImmediate are microtasks on a phone and let no touch through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.deadline = Date.now() + this.sliceMs;
    }
    if (this.options.signal?.aborted) throw new CancelledError();
  }

  /** Visits every item, pausing when due. */
  async each<Item>(items: readonly Item[], visit: (item: Item, index: number) => void): Promise<void> {
    for (let next = 0; next < items.length;) {
      next = this.visitUntilDue(items, next, visit);
      await this.step();
    }
  }

  /** As `each`, where these items are the whole of the stage's work, so the bar follows them. */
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
    } while (index < items.length && Date.now() < this.deadline);
    return index;
  }

  private report(fraction: number): void {
    const overall = this.stageStart + Math.min(fraction, 1) * (this.stageEnd - this.stageStart);
    if (overall > this.progress) this.progress = overall;
  }
}
