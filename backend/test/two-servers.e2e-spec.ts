import { millisecondsInMinute } from 'date-fns/constants';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readBundledTrips } from '../src/catalog';
import { Settings } from '../src/common/settings';
import type { Database } from '../src/database/database';
import { openDatabase } from '../src/database/open-database';
import { startAlternatingProxy } from './support/alternating';
import { book, pay, reread, ticketOrder } from './support/bookings';
import { accountAt, signUpAt, type Account } from './support/callers';
import { killProcesses, runCommand, startServerProcess } from './support/processes';
import { uploadSamplePhoto } from './support/sample-photo';
import { createStorage, type TestStorage } from './support/storage';
import { createTrip, listedIds, publishTrip, romeTrip, setVisibility } from './support/trips';

let storage: TestStorage;
let proxy: Awaited<ReturnType<typeof startAlternatingProxy>>;
let db: Database;
let owner: Account;

beforeAll(async () => {
  storage = await createStorage();
  // They start together, so they race to set the database up.
  const servers = await Promise.all([startServerProcess(storage), startServerProcess(storage)]);
  proxy = await startAlternatingProxy(servers.map(server => server.url));
  db = await openDatabase(new Settings(storage.env));
});
beforeEach(async () => void (owner = await signUpAt(proxy.url)));
afterAll(async () => {
  await killProcesses();
  await proxy.close();
  await db.destroy();
  await storage.remove();
});

/** Two calls in a row reach one server each. */
async function onBoth(path: string) {
  const [first, second] = [await owner.get(path), await owner.get(path)];
  expect([second.status, second.body]).toEqual([first.status, first.body]);
  return first;
}

async function importTable(command: string, table: string) {
  const file = join(storage.env.DATA_DIR, `${command}.csv`);
  writeFileSync(file, table);
  expect(await runCommand(storage, [command, 'import', file])).toMatchObject({ code: 0 });
}

it('stores each ready-made trip once', async () => {
  expect(await listedIds(owner, '/explore', { kind: 'curated' })).toHaveLength(
    readBundledTrips().length,
  );
});

it('agrees on accounts', async () => {
  const refresh = () =>
    owner.post('/auth/refresh').send({ refreshToken: owner.refreshToken }).expect(200);
  const [first, repeat] = await Promise.all([refresh(), refresh()]);
  expect(repeat.body.refreshToken).toBe(first.body.refreshToken);
  owner = accountAt(proxy.url, first.body);
  expect((await onBoth('/me')).status).toBe(200);
  await owner.delete('/me').expect(204);
  expect((await onBoth('/me')).status).toBe(401);
});

it('gives 50 racing saves one winner, and a repeated create one trip', async () => {
  const request = romeTrip();
  const create = () =>
    owner.post('/itineraries').set('Idempotency-Key', 'once').send(request).expect(201);
  await Promise.all([create(), create()]);
  const path = `/itineraries/${request.id}`;
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, at) =>
      owner.put(path).send({ ...request, version: 1, title: `Racer ${at}` }),
    ),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, ...Array(49).fill(409)]);
  expect((await onBoth(path)).body).toEqual(replies.find(reply => reply.ok)!.body);
});

it('agrees on share links', async () => {
  const trip = await publishTrip(owner);
  expect((await onBoth(`/share/${trip.shareToken}`)).status).toBe(200);
  await setVisibility(owner, trip, 'private');
  expect((await onBoth(`/share/${trip.shareToken}`)).status).toBe(404);
});

it('charges a payment once, and agrees that a booking has expired', async () => {
  // These servers run on the real clock, and sell no ticket for a day that has passed.
  const date = `${new Date().getFullYear() + 1}-05-04`;
  const order = ticketOrder(await createTrip(owner, { startDate: date }), { date });
  const [paid, forgotten] = [await book(owner, order), await book(owner, order)];
  await Promise.all([pay(owner, paid), pay(owner, paid), pay(owner, paid)]);
  const charges = await db
    .selectFrom('localPayments')
    .select('charged')
    .where('bookingId', '=', paid.id)
    .execute();
  expect(charges).toEqual([{ charged: Math.round(paid.amount * 100) }]);
  expect(
    (await reread(owner, paid)).history.filter(({ status }) => status === 'paid'),
  ).toHaveLength(1);

  const createdAt = new Date(Date.now() - 16 * millisecondsInMinute).toISOString();
  const document = JSON.stringify({ ...forgotten, createdAt });
  await db
    .updateTable('bookings')
    .set({ createdAt, document })
    .where('id', '=', forgotten.id)
    .execute();
  expect((await onBoth(`/bookings/${forgotten.id}`)).body).toMatchObject({
    status: 'failed',
    endedBecause: 'expired',
  });
});

it('serves imports and photos from both, though each had read the catalogue before', async () => {
  const pantheon = async () =>
    (await onBoth('/cities/rome/attractions')).body.items.find(({ id }) => id === 'rome-pantheon');
  await pantheon();
  await onBoth('/rates');

  await importTable('catalog', 'id,price\nrome-pantheon,12.5\n');
  await importTable(
    'rates',
    'currency,rate\n' +
      Object.entries({ ...(await onBoth('/rates')).body.rates, NOK: 99 }).join('\n'),
  );
  await db.updateTable('users').set({ role: 'editor' }).where('id', '=', owner.user.id).execute();
  const photo = await uploadSamplePhoto(owner);

  expect(await pantheon()).toMatchObject({ price: 12.5, photos: [photo] });
  expect((await onBoth('/rates')).body.rates.NOK).toBe(99);
  expect((await onBoth(photo.url)).status).toBe(200);
});
