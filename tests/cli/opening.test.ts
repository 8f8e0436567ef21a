import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { run } from '@/cli/run';
import { task, xer } from '@/tests/builders/xer';
import { zip } from '@/tests/builders/zip';

const folder = mkdtempSync(join(tmpdir(), 'opening-'));
afterAll(() => rmSync(folder, { recursive: true }));

const xerNaming = (name) => Buffer.from(xer({ TASK: [task(1, { task_name: name })] }), 'latin1');

async function command(verb, content, ...options) {
  const file = join(folder, 'attachment');
  writeFileSync(file, content);
  let output = '';
  let errors = '';
  const terminal = { print: async (text) => void (output += text), warn: (line) => (errors += `${line}\n`) };
  const dated = verb === 'dump' ? options : ['--today', '2026-03-02', ...options];
  return { code: await run([verb, file, ...dated], terminal), output, errors };
}

test('an ambiguous code page stops the command, which lists each reading with its option', async () => {
  const file = xerNaming('\xC1\xC5\xD2\xCE\xCD');
  const { code, output, errors } = await command('lookahead', file, '--language', 'ru');
  expect([code, output]).toEqual([1, '']);
  expect(errors.split('\n')[1]).toMatch(/--encoding windows-1251 +БЕТОН$/);
  expect(errors).toMatch(/--encoding windows-1252 +ÁÅÒÎÍ\n/);
  expect((await command('lookahead', file, '--encoding', 'windows-1251')).output).toContain('БЕТОН');
});

test('dump takes the best guess, and reports it', async () => {
  const { code, output } = await command('dump', xerNaming('\xC1\xC5\xD2\xCE\xCD'));
  expect([code, JSON.parse(output).warnings.assumedEncoding]).toEqual([0, expect.stringMatching(/^windows-/)]);
});

test('the one schedule in a zip opens', async () => {
  const { output } = await command('lookahead', zip({ 'site.jpg': 'JFIF', 'plans/a.xer': xerNaming('Pour slab') }));
  expect(output).toContain('Pour slab');
});

test('several schedules in a zip are listed, and --entry picks one', async () => {
  const file = zip({ 'new/a.xer': xerNaming('Pour slab'), 'old/a.xer': xerNaming('Dig'), 'b.xer': xerNaming('Fence') });
  const list = 'Choose one with --entry N:\n  1  b.xer\n  2  new/a.xer\n  3  old/a.xer\n';
  for (const options of [[], ['--entry', 'a.xer'], ['--entry', '4']]) {
    expect(await command('lookahead', file, ...options)).toEqual({
      code: 1,
      output: '',
      errors: expect.stringContaining(list),
    });
  }
  for (const entry of ['2', 'new/a.xer']) {
    expect((await command('lookahead', file, '--entry', entry)).output).toContain('Pour slab');
  }
});
