import type { SavedExport } from '@/device/outgoing/export-files';
import type { PrintJob } from '@/lib/export/exporter';
import type { PrintLimit } from '@/lib/export/page/print-limit';

/** A browser prints whatever fits in memory. */
export const PRINT_LIMIT: PrintLimit | undefined = undefined;

/** Stays until the next job, since some browsers draw the pages only after `print` has returned. */
let frame: HTMLIFrameElement | undefined;

/** A page cannot print to a file, so there is none to share: the browser's dialog saves or prints the PDF. */
export async function printExport(fileName: string, { html }: PrintJob): Promise<SavedExport | null> {
  frame?.remove();
  const pages = (frame = document.createElement('iframe'));
  pages.tabIndex = -1;
  pages.setAttribute('aria-hidden', 'true');
  // A frame that is not displayed prints blank in Firefox.
  pages.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  pages.srcdoc = html;
  await new Promise((resolve) => {
    pages.onload = resolve;
    document.body.append(pages);
  });

  // The dialog names the file after the title: of the frame in some browsers, and of the page in others.
  const { title } = document;
  document.title = pages.contentDocument!.title = fileName.replace(/\.pdf$/, '');
  pages.contentWindow!.print();
  document.title = title;
  return null;
}
