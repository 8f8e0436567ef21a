export interface IncomingFile {
  /** It is null when the sender offered no stream, or when `content` is given. */
  uri: string | null;
  /** It is null where only the copy can tell. */
  name: string | null;
  size?: number;
  /** The sample brings its text, and a browser the file that it picked. */
  content?: string | Blob;
}
