import { version } from '@/package.json';

import { encodingOf, parseArguments, refuseOtherOptions, type Options } from './arguments';
import { dumpLine } from './dump';
import { Failure, usageFailure } from './failure';
import { HELP } from './help';
import type { Terminal } from './terminal';

/** Gives the exit code. */
export async function run(args: readonly string[], terminal: Terminal): Promise<number> {
  return exitCodeOf(terminal, async () => {
    const { values: options, positionals } = parseArguments(args);
    const [command, ...operands] = positionals;
    if (options.help) await terminal.print(HELP);
    else if (options.version) await terminal.print(`${version}\n`);
    else if (command === 'dump') return dump(operands, options, terminal);
    else if (command === 'lookahead') await (await import('./commands')).printLookAhead(operands, options, terminal);
    else if (command === 'export') await (await import('./commands')).writeExport(operands, options, terminal);
    else if (command === 'changes') await (await import('./changes')).printChanges(operands, options, terminal);
    else
      throw usageFailure(`${command ? `Unknown command "${command}". ` : ''}Use lookahead, changes, export or dump.`);
    return 0;
  });
}

/** A file that cannot be opened does not stop the others. */
async function dump(files: string[], options: Options, terminal: Terminal): Promise<number> {
  refuseOtherOptions('dump', options, ['encoding', 'entry']);
  if (files.length === 0) throw usageFailure('dump needs at least one FILE.');
  const reading = { encoding: encodingOf(options), entry: options.entry };
  let worst = 0;
  for (const file of files) {
    const code = await exitCodeOf(terminal, async () => {
      await terminal.print(`${await dumpLine(file, reading)}\n`);
      return 0;
    });
    worst = Math.max(worst, code);
  }
  return worst;
}

async function exitCodeOf(terminal: Terminal, work: () => Promise<number>): Promise<number> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    terminal.warn(error.message);
    return error.exitCode;
  }
}
