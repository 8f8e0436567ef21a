import { dumpLine } from './dump';

async function main([, ...files]: string[]): Promise<void> {
  for (const file of files) console.log(await dumpLine(file, null));
}

void main(process.argv.slice(2));
