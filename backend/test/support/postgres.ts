import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs. Debian keeps them off the PATH. */
export function postgresPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.sort((a, b) => Number(b) - Number(a)).map(v => join(DEBIAN_VERSIONS, v, 'bin')),
  ].find(candidate => existsSync(join(candidate, 'initdb')));
  if (!folder) {
    throw new Error(
      'These tests need PostgreSQL: apt install postgresql, or brew install postgresql.',
    );
  }
  return dirname(realpathSync(join(folder, 'initdb')));
}

// PostgreSQL refuses to run as root.
function clusterOwner() {
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
}

function commandIn(folder: string, program: string, words: string[]) {
  const options = { ...clusterOwner(), cwd: folder, env: { PATH: process.env.PATH, LC_ALL: 'C' } };
  return [
    join(postgresPrograms(), program),
    ['-D', join(folder, 'data'), ...words],
    options,
  ] as const;
}

// A child of ours, not a daemon as pg_ctl would make it, so that Ctrl-C ends it too.
function serve(folder: string, port: number) {
  const words = ['-p', String(port), '-h', '127.0.0.1', '-k', '', '-F', '-N', '200'];
  const server = spawn(...commandIn(folder, 'postgres', words));
  let log = '';
  return new Promise<void>((resolve, reject) => {
    server.on('close', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
    server.stderr.on('data', chunk => {
      log = log.slice(-2000) + chunk;
      if (log.includes('ready to accept connections')) {
        resolve();
      }
    });
  });
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function startCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'trip-planner-postgres-'));
  const owner = clusterOwner();
  if (owner) {
    chownSync(folder, owner.uid, owner.gid);
  }
  const port = await freePort();
  execFileSync(
    ...commandIn(folder, 'initdb', [
      '--auth=trust',
      '--username=tests',
      '--encoding=UTF8',
      '--no-sync',
    ]),
  );
  await serve(folder, port);
  return { folder, url: `postgres://tests@127.0.0.1:${port}` };
}

export function stopCluster(folder: string) {
  execFileSync(...commandIn(folder, 'pg_ctl', ['-m', 'immediate', '-w', 'stop']));
  rmSync(folder, { recursive: true, force: true });
}
