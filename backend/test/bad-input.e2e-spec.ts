import { apiErrorSchema } from '@trip-planner/rules';
import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import type { Response } from 'supertest';
import { ROUTE_TABLE } from './support/route-table';
import { callAs, gatherCast, ROLES, type Cast, type Sample } from './support/routes';
import { startTestApp } from './support/test-app';

/** Raise it for a deeper search: BAD_VALUES=100 tries every listed value in every field. */
const VALUES_A_FIELD = Number(process.env.BAD_VALUES ?? 3);

/** Each database or driver has failed on one of these, so every field gets them all. */
const HAZARDS = { string: ['a\0b', '\ud83d'], number: [2 ** 31, -1] };

const ODD_VALUES = [
  ...[undefined, null, true, 0, -1, 0.5, 2 ** 31 - 1, Number.MAX_SAFE_INTEGER, 1e308, 1e-320],
  ...[
    '',
    ' ',
    '..',
    '%',
    '\\',
    "'; --",
    '<script>',
    'line\r\nbreak',
    '😀',
    'ﷺ'.repeat(120),
    'x'.repeat(5000),
  ],
  ...[
    '__proto__',
    'constructor',
    '0000-00-00',
    '2027-02-30',
    '1970-01-01',
    '2999-12-31',
    '24:00',
    'XXX',
    'ZZ',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    Buffer.from('x|\0').toString('base64url'),
    Buffer.from('x|y').toString('base64url'),
  ],
  ...[[], [[]], [null], ['a', 'b'], {}, { toString: 1 }, { length: 1e9 }],
];

type Place = string[];

/** The path of every part of a sample, at every depth. */
function placesIn(value: unknown, place: Place): Place[] {
  const parts = value && typeof value === 'object' ? Object.entries(value) : [];
  return [place, ...parts.flatMap(([key, part]) => placesIn(part, [...place, key]))];
}

function replaced(whole, [key, ...rest]: Place, value: unknown) {
  if (key === undefined) {
    return value;
  }
  return Object.assign(Array.isArray(whole) ? [] : {}, whole, {
    [key]: replaced(whole[key], rest, value),
  });
}

function badValuesFor(sample: Sample, place: Place, seed: number) {
  const good = place.reduce((part, key) => part[key], sample);
  const odd = fc.shuffledSubarray(ODD_VALUES, { minLength: ODD_VALUES.length });
  const generated = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
  return [
    ...(HAZARDS[typeof good] ?? []),
    ...fc.sample(odd, { seed, numRuns: 1 })[0].slice(0, VALUES_A_FIELD),
    ...fc.sample(generated, { seed, numRuns: Math.ceil(VALUES_A_FIELD / 5) }),
  ];
}

/** A success or a well-formed refusal. */
function isOrderly({ status, body }: Response) {
  return status < 400 || (status < 500 && apiErrorSchema.safeParse(body).success);
}

let cast: Cast;
let seed = 0;
beforeAll(async () => (cast = await gatherCast(await startTestApp())));
afterAll(() => cast.server.close());

const callable = ROUTE_TABLE.filter(([, statuses]) => statuses.some(status => status < 300));

it.each(callable)(
  '%s %j gives no 500 whatever a field holds',
  async (route, statuses, makeSample) => {
    const role = ROLES[statuses.findLastIndex(status => status < 300)];
    let sample = await makeSample(cast);
    const places = [
      ...placesIn(sample.params, ['params']).slice(1),
      ...placesIn(sample.query, ['query']).slice(1),
      ...(sample.body ? placesIn(sample.body, ['body']) : []),
    ];
    const faults = [];
    for (const place of places) {
      for (const value of badValuesFor(sample, place, ++seed)) {
        const reply = await callAs(cast, role, route, replaced(sample, place, value));
        if (!isOrderly(reply)) {
          faults.push({ place: place.join('.'), value, status: reply.status });
        }
        if (reply.ok && !route.startsWith('GET')) {
          sample = await makeSample(cast);
        }
      }
    }
    expect(faults).toEqual([]);
  },
);

it('refuses a body that cannot be read, on every route that takes one', async () => {
  const json = { 'Content-Type': 'application/json' };
  const bodies: [object, string | Buffer][] = [
    [json, '{"cut": '],
    [json, '['.repeat(50_000) + ']'.repeat(50_000)],
    [{ 'Content-Type': 'text/plain' }, 'words'],
    [{ 'Content-Type': 'application/json; charset=ebcdic' }, '{}'],
    [{ ...json, 'Content-Encoding': 'gzip' }, 'not gzip'],
    [{ ...json, 'Content-Encoding': 'gzip' }, gzipSync(' '.repeat(2_000_000))],
    [{ 'Content-Type': 'multipart/form-data' }, 'no boundary'],
    [{ 'Content-Type': 'multipart/form-data; boundary=x' }, '--x\r\ncut'],
  ];
  const faults = [];
  for (const route of new Set(ROUTE_TABLE.map(([each]) => each).filter(each => /^P/.test(each)))) {
    const [method, path] = route.replace(/:\w+/g, cast.owner.user.id).split(' ');
    for (const [headers, body] of bodies) {
      const reply = await cast.editor[method.toLowerCase()](path)
        .set(headers)
        .serialize(raw => raw)
        .send(body);
      if (reply.ok || !isOrderly(reply)) {
        faults.push({ route, headers, status: reply.status });
      }
    }
  }
  expect(faults).toEqual([]);
});

it.each([
  '/share/%',
  '/share/%E0%A4%A',
  '/app/%',
  '/app/%00',
  '/cities/%ff/attractions',
  '/explore?q=%ff%00',
  '/nowhere',
])('answers the address %s in good order', async path =>
  expect(isOrderly(await cast.server.guest.get(path))).toBe(true),
);

it.each([
  'Bearer',
  'Bearer a.b.c',
  'Basic eDp5',
  `Bearer ${'e30.'.repeat(2)}x`,
  `Bearer ${btoa('{"typ":"JWT"}').replaceAll('=', '')}.eA.x`,
])('takes the header "Authorization: %s" for nobody', header =>
  cast.server.guest.get('/me').set('Authorization', header).expect(401),
);
