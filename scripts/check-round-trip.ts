import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { writeMpx } from '@/lib/formats/mpx/write';
import { writeMspdi } from '@/lib/formats/mspdi/write';
import type { Loss, Writer } from '@/lib/formats/writer';
import { writeXer } from '@/lib/formats/xer/write';
import { Pacer } from '@/lib/io/pacer';
import { ReadError } from '@/lib/io/read-error';
import type { Project } from '@/lib/model/schedule';
import { localDayOf } from '@/lib/model/wall-time';

import { dumpLine } from '@/cli/dump';
import { readScheduleFile } from '@/cli/file-source';
import { ALLOWANCES, Comparison, type Allowance, type DumpedProject, type ExportFormat } from './round-trip/compare';

const USAGE = `Usage: tsx scripts/check-round-trip.ts FOLDER PEER_DUMP_COMMAND [PEER_ARGUMENT...]
Exports every readable project under FOLDER as Project XML, XER and MPX. Our readers and the peer read each back.`;

const EXPORTS: { format: ExportFormat; extension: string; write: Writer }[] = [
  { format: 'MSPDI', extension: 'xml', write: writeMspdi },
  { format: 'XER', extension: 'xer', write: writeXer },
  { format: 'MPX', extension: 'mpx', write: writeMpx },
];
const SCHEDULE_FILE = /\.(?:mpp|mpt|mpx|xer|xml)$/i;
/** The peer takes seconds to start. */
const FILES_PER_PEER_RUN = 300;
const DIFFERENCES_SHOWN = 4;

interface Export {
  label: string;
  project: Project;
  format: ExportFormat;
  path: string;
  losses: Loss[];
}

async function projectsOf(path: string): Promise<Project[]> {
  try {
    return (await readScheduleFile(path)).projects;
  } catch (error) {
    if (error instanceof ReadError) return [];
    throw error;
  }
}

async function exportAll(folder: string, scratch: string): Promise<{ exports: Export[]; refusedFiles: number }> {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) => SCHEDULE_FILE.test(file));
  const context = { pacer: new Pacer({ sliceMs: Infinity }), today: localDayOf(new Date()) };
  const exports: Export[] = [];
  let refusedFiles = 0;
  for (const file of files.sort()) {
    const projects = await projectsOf(join(folder, file));
    if (projects.length === 0) refusedFiles++;
    for (const [index, project] of projects.entries()) {
      for (const { format, extension, write } of EXPORTS) {
        const { chunks, losses } = await write(project, context);
        const path = join(scratch, `${exports.length}.${extension}`);
        writeFileSync(path, Buffer.concat(chunks));
        exports.push({ label: `${file}, project ${index + 1}, as ${format}`, project, format, path, losses });
      }
    }
  }
  return { exports, refusedFiles };
}

async function peerLines([command, ...options]: string[], exports: Export[]): Promise<string[]> {
  const paths = exports.map(({ path }) => path);
  const { stdout } = await promisify(execFile)(command, [...options, ...paths], { maxBuffer: Infinity });
  return stdout.trim().split('\n');
}

function differencesOf(exported: Export, line: string, isPeer: boolean, allowed: Map<Allowance, number>): string[] {
  const reader = isPeer ? 'peer' : 'ours';
  const { projects, error } = JSON.parse(line) as { projects?: DumpedProject[]; error?: string };
  if (projects?.length !== 1) return [`${reader}: ${error ?? `${projects?.length} projects`}`];
  const comparison = new Comparison(exported.project, projects[0], { ...exported, isPeer });
  comparison.allowed.forEach((allowance) => allowed.set(allowance, (allowed.get(allowance) ?? 0) + 1));
  return comparison.differences.map((difference) => `${reader}: ${difference}`);
}

async function check(folder: string, peer: string[], scratch: string): Promise<boolean> {
  const { exports, refusedFiles } = await exportAll(folder, scratch);
  const allowed = new Map<Allowance, number>();
  let failed = 0;
  for (let first = 0; first < exports.length; first += FILES_PER_PEER_RUN) {
    const batch = exports.slice(first, first + FILES_PER_PEER_RUN);
    const lines = await peerLines(peer, batch);
    for (const [index, exported] of batch.entries()) {
      const differences = [
        ...differencesOf(exported, await dumpLine(exported.path, { encoding: null }), false, allowed),
        ...differencesOf(exported, lines[index] ?? '{"error":"no output"}', true, allowed),
      ];
      if (differences.length === 0) continue;
      failed++;
      console.log(`FAIL ${exported.label}: ${differences.length} different`);
      differences.slice(0, DIFFERENCES_SHOWN).forEach((difference) => console.log(`  ${difference}`));
    }
  }
  console.log(`${refusedFiles} files are not readable, and were not exported`);
  for (const [allowance, reason] of Object.entries(ALLOWANCES)) {
    console.log(`${allowed.get(allowance as Allowance) ?? 0} allowed: ${reason}`);
  }
  console.log(`${exports.length - failed} passed, ${failed} failed`);
  return exports.length > 0 && failed === 0;
}

async function main([folder, ...peer]: string[]): Promise<void> {
  if (peer.length === 0) {
    console.error(USAGE);
    process.exit(2);
  }
  const scratch = mkdtempSync(join(tmpdir(), 'round-trip-'));
  try {
    process.exitCode = (await check(folder, peer, scratch)) ? 0 : 1;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void main(process.argv.slice(2));
