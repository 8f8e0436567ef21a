// Prints how many generated XER and MPX files read right, are asked about and are garbled, as a Markdown table.
import { madeFiles, outcomeOf, type MadeFile } from './made-files';
import { SITE_NAMES } from './site-names';

async function countsOn(locale: string, files: MadeFile[]): Promise<string> {
  const counts = { right: 0, asked: 0, garbled: 0 };
  for (const file of files) counts[await outcomeOf(file, locale)]++;
  return Object.values(counts).join(' / ');
}

async function main(): Promise<void> {
  console.log(
    '| Names | Own phone, mixed case | Own phone, capitals | English phone, mixed case | English phone, capitals |',
  );
  console.log('|---|---|---|---|---|');
  for (const language of Object.keys(SITE_NAMES)) {
    const cases = [await madeFiles(language, false), await madeFiles(language, true)];
    const cells = [language];
    for (const locale of [language, 'en']) for (const files of cases) cells.push(await countsOn(locale, files));
    console.log(`| ${cells.join(' | ')} |`);
  }
}

void main();
