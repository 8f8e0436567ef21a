export interface Terminal {
  /** Resolves once the text is taken, so that a slow pipe holds the work back. */
  print(text: string): Promise<void>;
  warn(line: string): void;
}
