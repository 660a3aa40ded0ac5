import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {Command} from 'commander';
import {expect, it, onTestFinished, vi} from 'vitest';
import {backendOptions} from '../commands/options';
import {useGma} from './support';

const {folder, run, start} = useGma();

function addressOf({output}) {
  return vi.waitFor(() => new URL(/ready at (\S+)/.exec(output.stdout)[1]), {
    timeout: 50_000,
  });
}

it('serves until a signal, keeping its port and its database to itself', async () => {
  const first = start('serve', '--port', '0');
  const url = await addressOf(first);
  expect((await fetch(new URL('/health', url))).status).toBe(200);
  expect(existsSync(join(folder, '.gma'))).toBe(true);

  const [samePort, sameData] = await Promise.all([
    run('serve', '--port', url.port, '--data', 'other'),
    run('serve', '--port', '0'),
  ]);
  expect(samePort).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Port ${url.port} is in use`),
  });
  expect(sameData).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('.gma'),
  });

  first.child.kill('SIGTERM');
  expect((await first.ended).status).toBe(0);
  const second = start('serve', '--port', '0');
  await addressOf(second);
  second.child.kill('SIGINT');
  expect((await second.ended).status).toBe(0);
}, 120_000);

it.each([
  ['', 3000],
  [' ', 3000],
  [' 8080 ', 8080],
])('reads PORT=%j as %i', (typed, port) => {
  vi.stubEnv('PORT', typed);
  onTestFinished(() => void vi.unstubAllEnvs());
  const command = backendOptions(new Command(), 3000).parse([], {from: 'user'});
  expect(command.opts().port).toBe(port);
});

it.each([
  ['--matches missing', 'missing: there is no such folder'],
  ['--port 70000', '0 to 65535'],
  ['--port http', '0 to 65535'],
])('refuses %s', async (args, cause) => {
  const {status, stderr} = await run('serve', ...args.split(' '));
  expect(status).toBe(1);
  expect(stderr).toContain(cause);
});
