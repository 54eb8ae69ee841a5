import { randomUUID } from 'node:crypto';
import { expect, type APIRequestContext } from '@playwright/test';
import { toContent, type Itinerary, type ItinerarySummary, type Plan } from '@trip-planner/rules';
import { signUpByApi, type TestAccount } from './accounts';
import { romanHoliday } from './plans';

export async function saveTripByApi(
  request: APIRequestContext,
  { headers }: TestAccount,
  plan = romanHoliday(),
): Promise<Itinerary> {
  const data = { id: randomUUID(), ...toContent(plan) };
  const reply = await request.post('/itineraries', { headers, data });
  await expect(reply).toBeOK();
  return reply.json();
}

/** Makes a trip public, and returns its share link. */
export async function shareByApi(
  request: APIRequestContext,
  { headers }: TestAccount,
  id: string,
): Promise<string> {
  const data = { visibility: 'public' };
  const reply = await request.put(`/itineraries/${id}/visibility`, { headers, data });
  await expect(reply).toBeOK();
  return (await reply.json()).shareUrl;
}

/** The share link of this plan, saved by a new account. */
export async function shareAsStranger(request: APIRequestContext, plan: Plan): Promise<string> {
  const owner = await signUpByApi(request);
  return shareByApi(request, owner, (await saveTripByApi(request, owner, plan)).id);
}

export async function tripsOnServer(
  request: APIRequestContext,
  { headers }: TestAccount,
): Promise<ItinerarySummary[]> {
  return (await (await request.get('/itineraries', { headers })).json()).items;
}

export async function stopsOnServer(
  request: APIRequestContext,
  { headers }: TestAccount,
  id: string,
): Promise<unknown[]> {
  const { cities }: Itinerary = await (await request.get(`/itineraries/${id}`, { headers })).json();
  return cities.flatMap(city => city.stops.map(stop => stop.attractionId));
}
