import { CancelledError, Pacer } from '@/lib/io/pacer';
import type { Question } from '@/store/import/questions';
import type { ImportState } from '@/store/import-slice';

/** A run takes one file to the screen. Once cancelled or overtaken it may still tidy up, but says nothing more. */
export class ImportRun {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  /** It is set for as long as the copying lasts. */
  copyingUri: string | null = null;
  /** The index is being written, so it is too late for Cancel. */
  isCommitting = false;
  private takeAnswer: ((answer: string) => void) | null = null;

  constructor(
    public fileName: string,
    private readonly publish: (state: ImportState) => void,
  ) {}

  report(state: ImportState): void {
    if (!this.signal.aborted) this.publish(state);
  }

  reportProgress(progress: number | null): void {
    this.report({ phase: 'reading', fileName: this.fileName, progress });
  }

  /** A step with this pacer has the progress bar to itself. */
  pacer(): Pacer {
    return new Pacer({ signal: this.signal, onProgress: (fraction) => this.reportProgress(fraction) });
  }

  /** A short step takes this one, which leaves the bar where it is. */
  quietPacer(): Pacer {
    return new Pacer({ signal: this.signal });
  }

  async ask(question: Question): Promise<string> {
    this.throwIfAborted();
    const answer = await new Promise<string>((resolve) => {
      this.takeAnswer = resolve;
      this.report({ phase: 'asking', fileName: this.fileName, question });
    });
    this.throwIfAborted();
    return answer;
  }

  answer(answer: string): void {
    if (!this.takeAnswer) return;
    this.takeAnswer(answer);
    this.takeAnswer = null;
    this.reportProgress(null);
  }

  /** Runs a step that Cancel must not interrupt. */
  async commit(write: () => Promise<unknown>): Promise<void> {
    this.throwIfAborted();
    this.isCommitting = true;
    this.reportProgress(1);
    await write().finally(() => (this.isCommitting = false));
  }

  abort(): void {
    this.controller.abort();
    this.answer('');
  }

  throwIfAborted(): void {
    if (this.signal.aborted) throw new CancelledError();
  }
}
