import type { Itinerary } from '@trip-planner/rules';
import { randomUUID } from 'node:crypto';
import type { Caller } from './callers';

export const EDITOR_TRIPS = '/editor/itineraries';
export const ROME_IN_3_DAYS = 'b1832713-b310-439f-b221-b775d6d94e1f';

/** A request for two days in Rome, with the Pantheon and the Trevi Fountain on the first. */
export function romeTrip(changes: object = {}) {
  const stops = ['rome-pantheon', 'rome-trevi-fountain'].map((attractionId, order) => ({
    id: randomUUID(),
    attractionId,
    dayIndex: 0,
    order,
  }));
  return {
    id: randomUUID(),
    title: 'A weekend away',
    startDate: '2027-05-03',
    days: 2,
    cities: [{ id: randomUUID(), cityId: 'rome', order: 0, nights: 2, stops }],
    ...changes,
  };
}

export async function createTrip(caller: Caller, changes: object = {}, path = '/itineraries') {
  return (await caller.post(path).send(romeTrip(changes)).expect(201)).body as Itinerary;
}

export async function setVisibility(caller: Caller, trip: Itinerary, visibility: string) {
  const path = trip.kind === 'curated' ? EDITOR_TRIPS : '/itineraries';
  const reply = await caller.put(`${path}/${trip.id}/visibility`).send({ visibility }).expect(200);
  return reply.body as Itinerary;
}

export async function publishTrip(caller: Caller, changes: object = {}, path = '/itineraries') {
  return setVisibility(caller, await createTrip(caller, changes, path), 'public');
}

/** The ids in a list, following its cursor to the end. */
export async function listedIds(caller: Caller, path: string, query: object = {}) {
  const ids: string[] = [];
  let cursor;
  do {
    const { body } = await caller
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    ids.push(...body.items.map((item: { id: string }) => item.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}
