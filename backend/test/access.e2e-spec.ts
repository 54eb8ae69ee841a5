import { Controller, Get, Module } from '@nestjs/common';
import { apiErrorSchema } from '@trip-planner/rules';
import { ROUTE_TABLE } from './support/route-table';
import { callAs, discoverRoutes, gatherCast, ROLES, type Cast } from './support/routes';
import { startTestApp } from './support/test-app';

let cast: Cast;
beforeAll(async () => (cast = await gatherCast(await startTestApp())));
afterAll(() => cast.server.close());

it('has every route in support/route-table.ts, and no other', () => {
  const listed = new Set(ROUTE_TABLE.map(([route]) => route));
  expect([...listed].sort()).toEqual(discoverRoutes(cast.server).sort());
});

it.each(ROUTE_TABLE)(
  '%s gives a guest, a stranger, an editor and the owner %j',
  async (route, statuses, sample) => {
    const replies = [];
    for (const role of ROLES) {
      replies.push(await callAs(cast, role, route, await sample(cast)));
    }
    expect(replies.map(reply => reply.status)).toEqual(statuses);
    for (const { body } of replies.filter(reply => reply.status >= 400)) {
      expect(apiErrorSchema.parse(body)).toEqual(body);
    }
  },
);

it('describes every route in the OpenAPI document', async () => {
  const { paths } = (await cast.server.guest.get('/openapi.json').expect(200)).body;
  const described = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(['GET /', ...described].sort()).toEqual(discoverRoutes(cast.server).sort());
  await cast.server.guest.get('/docs').expect(200).expect('Content-Type', /html/);
});

it('does not take an expired account for a guest', async () => {
  await cast.server.guest.post('/preferences').auth('expired', { type: 'bearer' }).expect(401);
});

it('denies a route that declares no access, even to an editor', async () => {
  @Controller()
  class ForgetfulController {
    @Get('forgotten')
    read() {
      return 'secret';
    }
  }
  @Module({ controllers: [ForgetfulController] })
  class ForgetfulModule {}

  const { storage, clock } = cast.server;
  const server = await startTestApp({ storage, clock, imports: [ForgetfulModule] });
  const { status } = await server.guest
    .get('/forgotten')
    .auth(cast.editor.sessionToken, { type: 'bearer' });
  await server.close();
  expect(status).toBe(403);
});
