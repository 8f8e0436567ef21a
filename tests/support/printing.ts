import { execFileSync } from 'node:child_process';

/** Opens the HTML for `inspect`. Fails if the page asks for anything outside itself. */
export async function withHtml(browser, html, inspect) {
  const page = await browser.newPage();
  const requests = [];
  try {
    await page.route('**', (route) => {
      requests.push(route.request().url());
      return route.abort();
    });
    await page.setContent(html);
    const result = await inspect(page);
    if (requests.length > 0) throw new Error(`The page asked for ${requests.join(', ')}`);
    return result;
  } finally {
    await page.close();
  }
}

export function pdfOfHtml(browser, html) {
  return withHtml(browser, html, (page) => page.pdf({ preferCSSPageSize: true }));
}

/** Runs one of poppler's programs on a PDF, given as `-` among the arguments. */
export function poppler(program, args, bytes) {
  try {
    return execFileSync(program, args, { input: bytes, maxBuffer: Infinity });
  } catch (error) {
    if (error.code === 'ENOENT') throw new Error(`These tests need ${program}. Install poppler-utils.`);
    throw error;
  }
}

/** Laid out as on the page, with a form feed after each page. */
export function textOfPdf(bytes) {
  return poppler('pdftotext', ['-layout', '-enc', 'UTF-8', '-', '-'], bytes).toString();
}
