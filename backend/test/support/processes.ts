import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { guestAt } from './callers';
import { postgresPrograms } from './postgres';
import type { TestStorage } from './storage';

const COMMAND = [
  '--require',
  join(__dirname, 'from-source.js'),
  join(__dirname, '../../src/cli/main.ts'),
];

const running = new Set<ChildProcess>();

function launch({ env }: TestStorage, words: string[], overrides: object) {
  const PATH = [env.DATABASE_URL && postgresPrograms(), process.env.PATH]
    .filter(Boolean)
    .join(delimiter);
  const child = spawn(process.execPath, [...COMMAND, ...words], {
    cwd: tmpdir(),
    env: { PATH, ...env, ...overrides },
  });
  running.add(child);
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const ended = once(child, 'close').then(([code]) => {
    running.delete(child);
    return { code, output };
  });
  return { child, ended };
}

/** Runs `trip-planner` to its end, and gives its exit code and all that it printed. */
export function runCommand(storage: TestStorage, words: string[], overrides: object = {}) {
  return launch(storage, words, overrides).ended;
}

/** The backend as a process of its own, on the real clock. */
export async function startServerProcess(storage: TestStorage, overrides: object = {}) {
  const { child, ended } = launch(storage, [], overrides);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      const address = /(http:\S+)\/app\//.exec(chunk)?.[1];
      return address && resolve(address);
    });
    void ended.then(({ output }) => reject(new Error(`The server did not start: ${output}`)));
  });
  return {
    url,
    guest: guestAt(url),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** For `afterAll`, so that a failed test leaves nothing running. */
export async function killProcesses() {
  await Promise.all([...running].map(child => child.kill('SIGKILL') && once(child, 'close')));
}
