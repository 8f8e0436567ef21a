import { run } from './run';
import type { Terminal } from './terminal';

// A reader such as `head` may close the pipe once it has enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') console.error(`Cannot write the output: ${error.message}`);
  process.exit(error.code === 'EPIPE' ? 0 : 1);
});

const terminal: Terminal = {
  print: (text) => new Promise((resolve) => process.stdout.write(text, (error) => error || resolve())),
  warn: (line) => console.error(line),
};

void run(process.argv.slice(2), terminal).then((code) => (process.exitCode = code));
