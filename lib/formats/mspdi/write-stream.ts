import { XMLBuilder } from 'fast-xml-parser';

import { Utf8Writer } from '../../io/text/utf8-writer';

/** An element's children by name. An undefined child is left out, and a list repeats its name. */
export interface Content {
  [name: string]: string | number | undefined | Content | Content[];
}

const NAMESPACE = 'http://schemas.microsoft.com/project';
/**
 * Inside a stop node the builder does not track the path of every element, which is most of its cost. Its escaping is
 * off, since it would search each date and number five times: every text of the schedule passes through `xmlText`.
 */
const BUILDER_OPTIONS = { processEntities: false, stopNodes: ['Task', 'Assignment'] };

/** Builds a document one record at a time, since a single call for all of it could not be paused or cancelled. */
export class XmlStream {
  private readonly builder = new XMLBuilder(BUILDER_OPTIONS);
  private readonly file = new Utf8Writer();

  constructor() {
    this.push('<?xml version="1.0" encoding="UTF-8" standalone="yes"?>');
    this.push(`<Project xmlns="${NAMESPACE}">`);
  }

  write(content: Content): void {
    this.push(this.builder.build(content));
  }

  /** Wraps whatever `fill` writes in one element. */
  async within(name: string, fill: () => Promise<void>): Promise<void> {
    this.push(`<${name}>`);
    await fill();
    this.push(`</${name}>`);
  }

  end(): Uint8Array[] {
    this.push('</Project>');
    return this.file.close();
  }

  private push(xml: string): void {
    this.file.write(xml);
    this.file.write('\n');
  }
}
