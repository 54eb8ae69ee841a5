import { sql } from 'kysely';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Settings } from '../src/common/settings';
import { backUp, restore } from '../src/database/backup';
import { openDatabase } from '../src/database/open-database';
import { accountAt, PASSWORD, signUpAt } from './support/callers';
import { killProcesses, runCommand, startServerProcess } from './support/processes';
import { uploadSamplePhoto } from './support/sample-photo';
import { createStorage, type TestStorage } from './support/storage';
import { startTestApp, type Account, type TestApp } from './support/test-app';
import { createTrip, publishTrip } from './support/trips';

let storage: TestStorage;
const apps: TestApp[] = [];
beforeEach(async () => (storage = await createStorage()));
afterEach(async () => {
  await killProcesses();
  await Promise.all(apps.splice(0).map(app => app.close()));
  await storage.remove();
});

/** Saves a trip over and over, until the server goes or `stopped` is set. */
async function keepSaving(owner: Account) {
  const trip = await createTrip(owner, { title: 'Version 1' });
  const progress = { id: trip.id, acknowledged: 1, stopped: false };
  let onTenth = () => {};
  const tenth = new Promise<void>(resolve => (onTenth = resolve));
  const done = (async () => {
    for (let version = 1; !progress.stopped; version++) {
      const body = { ...trip, version, title: `Version ${version + 1}` };
      const reply = await owner
        .put(`/itineraries/${trip.id}`)
        .send(body)
        .catch(() => undefined);
      progress.stopped ||= !reply?.ok;
      progress.acknowledged = reply?.body.version ?? progress.acknowledged;
      if (version === 10 || progress.stopped) {
        onTenth();
      }
    }
  })();
  await tenth;
  return Object.assign(progress, { done });
}

it('keeps every acknowledged save, and the session, through kill -9', async () => {
  const first = await startServerProcess(storage);
  const owner = await signUpAt(first.url);
  const savers = await Promise.all(Array.from({ length: 8 }, () => keepSaving(owner)));
  await first.stop('SIGKILL');
  await Promise.all(savers.map(saver => saver.done));

  const again = accountAt((await startServerProcess(storage)).url, owner);
  for (const { id, acknowledged } of savers) {
    const { version, title } = (await again.get(`/itineraries/${id}`).expect(200)).body;
    expect(acknowledged).toBeGreaterThan(10);
    expect([acknowledged, acknowledged + 1]).toContain(version);
    expect(title).toBe(`Version ${version}`);
  }
});

it('logs a fault without any password or token, and stops cleanly on SIGTERM', async () => {
  const server = await startServerProcess(storage);
  const owner = await signUpAt(server.url);
  const { shareToken } = await publishTrip(owner);
  await owner.post('/auth/signin').type('json').send(`{"password": ${PASSWORD}`).expect(400);

  const db = await openDatabase(new Settings(storage.env));
  await sql`alter table users rename to gone`.execute(db);
  await db.destroy();
  await owner.get(`/share/${shareToken}`).expect(500);
  await owner.post('/auth/refresh').send({ refreshToken: owner.refreshToken }).expect(500);
  const { body } = await owner
    .post('/auth/signin')
    .send({ email: owner.user.email, password: PASSWORD })
    .expect(500);
  expect(body).toEqual({
    code: 'server_error',
    message: 'Something went wrong on our side. Try again.',
  });

  const { code, output } = await server.stop();
  expect(code).toBe(0);
  expect(output).toMatch(/GET \/share\/:token: .*users/);
  const secrets = [PASSWORD.slice(0, 7), owner.sessionToken, owner.refreshToken, shareToken!];
  expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
});

it('backs up while saves go on, and restores accounts, trips and photos', async () => {
  const live = await startTestApp({ storage });
  apps.push(live);
  const editor = await live.signUpEditor();
  const photo = await uploadSamplePhoto(editor);
  const { body: photoBytes } = await live.guest.get(photo.url).expect(200);
  const saver = await keepSaving(editor);
  const before = saver.acknowledged;
  const file = join(storage.env.DATA_DIR, 'my backup');
  const backup = await runCommand(storage, ['backup', file]);
  saver.stopped = true;
  await saver.done;
  expect(backup).toEqual({ code: 0, output: `Backed up to ${file}\n` });
  expect(statSync(file).mode & 0o077).toBe(0);

  const elsewhere = await createStorage();
  expect(await runCommand(elsewhere, ['restore', file])).toMatchObject({ code: 0 });
  const restored = await startTestApp({ storage: elsewhere, clock: live.clock });
  apps.push(restored);
  const trip = await accountAt(restored.url, editor).get(`/itineraries/${saver.id}`);
  const restoredPhoto = await restored.guest.get(photo.url);
  expect(trip.body.version).toBeGreaterThanOrEqual(before);
  expect(trip.body.title).toBe(`Version ${trip.body.version}`);
  expect(restoredPhoto.body).toEqual(photoBytes);

  const bytes = readFileSync(file);
  await expect(backUp(new Settings(storage.env), file)).rejects.toThrow(/exists already/);
  await expect(restore(new Settings(elsewhere.env), file)).rejects.toThrow();
  expect(readFileSync(file).equals(bytes)).toBe(true);
  await elsewhere.remove();
});

it('restores nothing from a file that is not a backup', async () => {
  const settings = new Settings(storage.env);
  await expect(restore(settings, __filename)).rejects.toThrow(/Nothing was changed/);
  await (await openDatabase(settings)).destroy();
});
