import { unreadable } from '../read-error';

/** A well-formed document for one call of the library: the next records, inside the elements that hold them. */
export interface Batch {
  xml: string;
  /** How many elements it opens again, because the batch before ended inside them. */
  resumedDepth: number;
  /** How many of its elements go on in the next batch. */
  openDepth: number;
}

/** A call of the library cannot be interrupted. This much markup takes it about 5 ms on Hermes. */
const BATCH_LENGTH = 16 * 1024;
const LONGEST_BATCH = 24 * 1024;
/** A CDATA section, or a run of text that ends neither inside a reference nor inside a CRLF. */
const TEXT_RUN = /<!\[CDATA\[[^]*?\]\]>|[^<]{1,4096}(?:#?\w{0,31};|\n)?/g;

/** Gathers the markup that is kept. A batch ends after a record, or inside one that is too long for one call. */
export class Batches {
  readonly ready: Batch[] = [];
  private xml = '';
  private resumedDepth = 0;
  private readonly open: string[] = [];

  start(name: string, attributes: string): void {
    // The spaces keep an empty element's slash from joining the name, or from closing the element before `end` does.
    this.add(attributes ? `<${name} ${attributes.trim()} >` : `<${name}>`);
    this.open.push(name);
  }

  add(markup: string): void {
    if (this.xml.length >= LONGEST_BATCH) this.cut();
    this.xml += markup;
  }

  /** `content` is decoded already, so no cut can fall among the bytes of a letter. */
  addText(name: string, content: string): void {
    // In a double-byte page, half a character swallows the bracket after it, and with that the end of a section.
    if (content.lastIndexOf('<![CDATA[') > content.lastIndexOf(']]>')) throw unreadable('damaged');
    this.start(name, '');
    content.match(TEXT_RUN)?.forEach((run) => this.add(run));
    this.end(false);
  }

  end(isRecord: boolean): void {
    this.xml += `</${this.open.pop()}>`;
    if (this.open.length === 0 || (isRecord && this.xml.length >= BATCH_LENGTH)) this.cut();
  }

  private cut(): void {
    const { open, resumedDepth } = this;
    const xml = open.reduceRight((markup, name) => `${markup}</${name}>`, this.xml);
    this.ready.push({ xml, resumedDepth, openDepth: open.length });
    this.xml = open.map((name) => `<${name}>`).join('');
    this.resumedDepth = open.length;
  }
}
