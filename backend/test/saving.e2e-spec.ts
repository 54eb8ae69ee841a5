import { itinerarySchema, itinerarySummarySchema, LIMITS } from '@trip-planner/rules';
import { randomUUID } from 'node:crypto';
import { startTestApp, type Account, type TestApp } from './support/test-app';
import { createTrip, listedIds, ROME_IN_3_DAYS, romeTrip } from './support/trips';

let server: TestApp;
let owner: Account;
beforeAll(async () => (server = await startTestApp()));
beforeEach(async () => void (owner = await server.signUp()));
afterAll(() => server.close());

const create = (trip: object, key = '') =>
  owner.post('/itineraries').set('Idempotency-Key', key).send(trip);
const save = (trip: { id: string; [field: string]: unknown }, key = '') =>
  owner.put(`/itineraries/${trip.id}`).set('Idempotency-Key', key).send(trip);
const read = async (id: string) => (await owner.get(`/itineraries/${id}`).expect(200)).body;

describe('saving', () => {
  it('creates a private trip at version 1, ignoring what a save may not set', async () => {
    const claims = {
      kind: 'curated',
      visibility: 'public',
      shareToken: 'x',
      ownerId: null,
      version: 7,
    };
    const trip = await createTrip(owner, { ...claims, countryCodes: ['FR'] });
    expect(trip).toMatchObject({
      kind: 'user',
      visibility: 'private',
      shareToken: null,
      ownerId: owner.user.id,
      version: 1,
      countryCodes: ['IT'],
    });
    expect(itinerarySchema.parse(trip)).toEqual(trip);
    expect(await read(trip.id)).toEqual(trip);
    expect((await create(romeTrip({ id: trip.id })).expect(409)).body.code).toBe('id_taken');
  });

  it('takes back what it returned, and lists stops by their order', async () => {
    const trip = await createTrip(owner);
    trip.cities[0].stops[0].order = 5;
    const { body } = await save(trip).expect(200);
    expect(body.version).toBe(2);
    expect(body.cities[0].stops.map(stop => [stop.attractionId, stop.order])).toEqual([
      ['rome-trevi-fountain', 0],
      ['rome-pantheon', 1],
    ]);
    expect(await read(trip.id)).toEqual(body);
  });

  it('leaves a ready-made trip unchanged when its copy is edited', async () => {
    const original = await read(ROME_IN_3_DAYS);
    const copy = await createTrip(owner, {
      ...original,
      id: randomUUID(),
      sourceItineraryId: original.id,
    });
    copy.cities[0].stops.pop();
    expect((await save(copy).expect(200)).body.sourceItineraryId).toBe(ROME_IN_3_DAYS);
    await save({ ...original, title: 'Mine' }).expect(403);
    expect(await read(ROME_IN_3_DAYS)).toEqual(original);
  });

  it.each([
    [{ title: ' ' }, 400, /^title: /],
    [{ title: 'a\0b' }, 400, /^title: /],
    [{ startDate: '2027-02-30' }, 400, /^startDate: /],
    [{ cities: [{ id: 'one' }] }, 400, /^cities\[0\]\.id: /],
    [{ days: 3 }, 422, /nights add up to 2/],
    [
      { setAside: [{ id: randomUUID(), cityId: 'rome', attractionId: 'atlantis' }] },
      422,
      /atlantis/,
    ],
    [{ version: 2 }, 409, /changed somewhere else/],
  ])(
    'refuses %j with a %i that names the cause, and changes nothing',
    async (fault, status, cause) => {
      const trip = await createTrip(owner);
      expect((await save({ ...trip, ...fault }).expect(status)).body.message).toMatch(cause);
      expect(await read(trip.id)).toEqual(trip);
    },
  );

  it('refuses a body of more than 1 MB', async () => {
    const { body } = await create(romeTrip({ padding: 'x'.repeat(LIMITS.requestBytes) })).expect(
      413,
    );
    expect(body.code).toBe('too_large');
  });

  it('gives 50 racing saves one winner', async () => {
    const trip = await createTrip(owner);
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, at) => save({ ...trip, title: `Racer ${at}` }, `key-${at}`)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, ...Array(49).fill(409)]);
    expect(await read(trip.id)).toEqual(replies.find(reply => reply.ok)!.body);
  });

  it('holds 2,000 trips an account, and still saves those that it holds', async () => {
    const trip = await createTrip(owner);
    const row = await server.db
      .selectFrom('itineraries')
      .selectAll()
      .where('id', '=', trip.id)
      .executeTakeFirstOrThrow();
    const fillers = Array.from({ length: 1998 }, () => ({ ...row, id: randomUUID() }));
    await server.db.insertInto('itineraries').values(fillers).execute();
    await createTrip(owner);
    expect((await create(romeTrip()).expect(422)).body.message).toMatch(/at most 2000/);
    await save(trip).expect(200);
    expect(new Set(await listedIds(owner, '/itineraries')).size).toBe(2000);
  });
});

describe('a save that is sent again', () => {
  it('answers with the version that it first produced, whatever followed', async () => {
    const request = romeTrip();
    const { body: first } = await create(request, 'create').expect(201);
    await create(request, 'create').expect(201, first);
    const { body: second } = await save({ ...first, title: 'Second' }, 'second').expect(200);
    const { body: third } = await save({ ...second, title: 'Third' }, 'third').expect(200);

    const repeat = await save({ ...first, title: 'Second' }, 'second').expect(200);
    expect(repeat.body).toMatchObject({ version: 2, title: 'Second' });
    expect((await create(request, 'create').expect(201)).body.version).toBe(1);
    expect(await read(first.id)).toEqual(third);
  });

  it('never conflicts with itself in a race', async () => {
    const trip = await createTrip(owner);
    const replies = await Promise.all(Array.from({ length: 20 }, () => save(trip, 'same')));
    expect(replies.map(reply => reply.body.version)).toEqual(Array(20).fill(2));
  });

  it('does not bring a deleted trip back', async () => {
    const request = romeTrip();
    await create(request, 'create').expect(201);
    await owner.delete(`/itineraries/${request.id}`).expect(204);
    await create(request, 'create').expect(201);
    await save({ ...request, version: 1 }).expect(404);
    expect(await listedIds(owner, '/itineraries')).toEqual([]);
  });

  it('is tried afresh if it was refused', async () => {
    const trip = await createTrip(owner);
    await save({ ...trip, version: 9 }, 'key').expect(409);
    expect((await save(trip, 'key').expect(200)).body.version).toBe(2);
  });

  it('is told apart from another account’s save, and from another trip’s', async () => {
    await create(romeTrip(), 'key').expect(201);
    await create(romeTrip(), 'key').expect(422);
    owner = await server.signUp();
    await read((await create(romeTrip(), 'key').expect(201)).body.id);
  });
});

it('lists one’s own trips, last saved first', async () => {
  const [older, newer] = [await createTrip(owner), await createTrip(owner)];
  await createTrip(await server.signUp());
  await save(older).expect(200);
  const { items } = (await owner.get('/itineraries').expect(200)).body;
  expect(items.map(item => itinerarySummarySchema.parse(item).id)).toEqual([older.id, newer.id]);
  expect(items[0]).toMatchObject({ startDate: '2027-05-03', cityIds: ['rome'], stopCount: 2 });
  await owner.get('/itineraries?cursor=nonsense').expect(400);
});
