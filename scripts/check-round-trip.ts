import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { dumpLine } from '@/cli/dump';
import { readScheduleFile } from '@/cli/file-source';
import { writeMpx } from '@/lib/formats/mpx/write';
import { writeMspdi } from '@/lib/formats/mspdi/write';
import type { Writer } from '@/lib/formats/writer';
import { writeXer } from '@/lib/formats/xer/write';
import { Pacer } from '@/lib/io/pacer';
import { ReadError } from '@/lib/io/read-error';
import type { Project } from '@/lib/model/schedule';
import { localDayOf } from '@/lib/model/wall-time';
import { LOSS_KINDS, type Loss } from '@/lib/writing/losses';

import { faultsOfRoundTrip } from './round-trip/compare';
import { peerDumps, peerFaults } from './round-trip/peer';
import type { ExportFormat } from './round-trip/round-trip';

const USAGE = `Usage: tsx scripts/check-round-trip.ts [--peer DUMP_COMMAND] FOLDER...
Exports every readable project in the folders as Project XML, XER and MPX, and reads each export back.`;

const EXPORTS: { format: ExportFormat; extension: string; write: Writer }[] = [
  { format: 'MSPDI', extension: 'xml', write: writeMspdi },
  { format: 'XER', extension: 'xer', write: writeXer },
  { format: 'MPX', extension: 'mpx', write: writeMpx },
];
const SCHEDULE_FILE = /\.(?:mpp|mpt|mpx|xer|xml)$/i;
const FAULTS_SHOWN = 4;

interface Export {
  label: string;
  format: ExportFormat;
  path: string;
  losses: Loss[];
  faults: string[];
}

async function projectsOf(path: string): Promise<Project[]> {
  try {
    return (await readScheduleFile(path, { encoding: null, mayGuess: true })).projects;
  } catch (error) {
    if (error instanceof ReadError) return [];
    throw error;
  }
}

/** An export must open with no question about its code page, and with nothing unreadable. */
async function faultsOf(project: Project, { format, path, losses }: Omit<Export, 'faults'>): Promise<string[]> {
  try {
    const { projects, warnings } = await readScheduleFile(path, { encoding: null });
    if (Object.values(warnings).some(Boolean)) return [`warnings: ${JSON.stringify(warnings)}`];
    return faultsOfRoundTrip(project, projects[0], format, losses);
  } catch (error) {
    return [String(error)];
  }
}

async function exportAll(files: string[], scratch: string): Promise<Export[]> {
  const context = { pacer: new Pacer({ sliceMs: Infinity }), today: localDayOf(new Date()) };
  const exports: Export[] = [];
  let refusedFiles = 0;
  for (const file of files) {
    const projects = await projectsOf(file);
    if (projects.length === 0) refusedFiles++;
    for (const [index, project] of projects.entries()) {
      for (const { format, extension, write } of EXPORTS) {
        const { chunks, losses } = await write(project, context);
        const path = join(scratch, `${exports.length}.${extension}`);
        writeFileSync(path, Buffer.concat(chunks));
        const exported = { label: `${file}, project ${index + 1}, as ${format}`, format, path, losses };
        exports.push({ ...exported, faults: await faultsOf(project, exported) });
      }
    }
  }
  console.log(`${files.length - refusedFiles} files were exported, and ${refusedFiles} are not readable`);
  return exports;
}

async function addPeerFaults(exports: Export[], command: string): Promise<void> {
  const peerLines = peerDumps(
    command,
    exports.map(({ path }) => path),
  );
  const ourLines: string[] = [];
  for (const { path } of exports) ourLines.push(await dumpLine(path, { encoding: null }));
  const lines = await peerLines;
  exports.forEach(({ faults }, index) => faults.push(...peerFaults(ourLines[index], lines[index])));
}

function report(exports: Export[]): boolean {
  const failed = exports.filter(({ faults }) => faults.length > 0);
  for (const { label, faults } of failed) {
    console.log(`FAIL ${label}: ${faults.length} faults`);
    faults.slice(0, FAULTS_SHOWN).forEach((fault) => console.log(`  ${fault.slice(0, 300)}`));
  }
  console.log(`Exports that reported each loss, as ${EXPORTS.map(({ format }) => format).join(', ')}:`);
  for (const kind of LOSS_KINDS) {
    const reporting = exports.filter(({ losses }) => losses.some((loss) => loss.kind === kind));
    const counts = EXPORTS.map(({ format }) => reporting.filter((each) => each.format === format).length);
    console.log(`  ${kind.padEnd(20)}${counts.map((count) => String(count).padStart(5)).join('')}`);
  }
  console.log(`${exports.length - failed.length} passed, ${failed.length} failed`);
  return exports.length > 0 && failed.length === 0;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { peer: { type: 'string' } }, allowPositionals: true });
  if (positionals.length === 0) {
    console.error(USAGE);
    process.exit(2);
  }
  const files = positionals.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
  );
  const scratch = mkdtempSync(join(tmpdir(), 'round-trip-'));
  try {
    const exports = await exportAll(files.filter((file) => SCHEDULE_FILE.test(file)).sort(), scratch);
    if (values.peer) await addPeerFaults(exports, values.peer);
    process.exitCode = report(exports) ? 0 : 1;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void main();
