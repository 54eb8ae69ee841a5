import type { Account, Caller, TestApp } from './test-app';

export interface Cast {
  server: TestApp;
  stranger: Account;
  editor: Account;
  owner: Account;
}

export interface Sample {
  params?: object;
  query?: object;
  body?: unknown;
  /** Sent as multipart, with the body as its fields. */
  file?: Buffer;
  /** After a success the caller's token is dead. */
  endsSession?: boolean;
}

export const ROLES = ['guest', 'stranger', 'editor', 'owner'] as const;
export type Role = (typeof ROLES)[number];

/** The statuses are in the order of `ROLES`. */
export type RouteEntry = [
  route: string,
  statuses: number[],
  sample: (cast: Cast) => Sample | Promise<Sample>,
];

export async function gatherCast(server: TestApp): Promise<Cast> {
  const [stranger, editor, owner] = await Promise.all([
    server.signUp(),
    server.signUpEditor(),
    server.signUp(),
  ]);
  return { server, stranger, editor, owner };
}

/** What Express would answer, apart from the OpenAPI page and its files. */
export function discoverRoutes({ app }: TestApp): string[] {
  return app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(
      ({ route }) =>
        route?.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`) ?? [],
    )
    .filter(route => !/^GET \/(docs|openapi\.json)/.test(route));
}

const asText = (value: unknown) =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();

function asPairs(fields: unknown) {
  return Object.entries(fields ?? {}).flatMap(([name, value]) =>
    [value].flat().map(each => [name, asText(each)]),
  );
}

export async function callAs(cast: Cast, role: Role, route: string, sample: Sample) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(asText(sample.params?.[name])),
  );
  const caller: Caller = role === 'guest' ? cast.server.guest : cast[role];
  const call = caller[method.toLowerCase()](
    `${path}?${new URLSearchParams(asPairs(sample.query))}`,
  );
  if (sample.file) {
    asPairs(sample.body).forEach(([name, value]) => call.field(name, value));
    call.attach('file', sample.file, 'photo.png');
  } else if (sample.body !== undefined) {
    call.type('json').send(JSON.stringify(sample.body));
  }
  const reply = await call;
  if (sample.endsSession && reply.ok) {
    cast[role] = await (role === 'editor' ? cast.server.signUpEditor() : cast.server.signUp());
  }
  return reply;
}
