import { run } from '@/cli/run';

export async function cli(...args) {
  const result = { out: '', err: '' };
  const terminal = { print: async (text) => (result.out += text), warn: (line) => (result.err += `${line}\n`) };
  const code = await run(args, terminal);
  return { code, ...result };
}
