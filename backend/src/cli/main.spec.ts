import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PASSWORD } from '../../test/support/callers';
import { runCommand } from '../../test/support/processes';
import { startTestApp, type TestApp } from '../../test/support/test-app';

let server: TestApp;
beforeAll(async () => (server = await startTestApp()));
afterAll(() => server.close());

const run = (words: string[], settings = {}) => runCommand(server.storage, words, settings);
const oneLine = (cause: string) => ({ code: 1, output: expect.stringMatching(`^.*${cause}.*\n$`) });

it('explains a busy port, an unwritable folder and a bad setting in one line each', async () => {
  const { port } = new URL(server.url);
  const file = join(server.storage.env.DATA_DIR, 'a file');
  writeFileSync(file, '');
  expect(await run([], { PORT: port })).toEqual(oneLine(`Port ${port} is in use`));
  expect(await run([], { DATA_DIR: join(file, 'data') })).toEqual(
    oneLine('Cannot write to .*Set DATA_DIR'),
  );
  expect(await run([], { PORT: 'eighty' })).toEqual(oneLine('PORT is not valid'));
});

it('grants and revokes the editor role, which holds at once', async () => {
  const account = await server.signUp();
  await run(['grant-editor', account.user.email.toUpperCase()]);
  await account.get('/editor/itineraries').expect(200);
  await run(['revoke-editor', account.user.email]);
  await account.get('/editor/itineraries').expect(403);
  expect(await run(['grant-editor', 'nobody@example.com'])).toEqual(
    oneLine('no account for nobody'),
  );
});

it('resets a password and signs the account out', async () => {
  const account = await server.signUp();
  const { email } = account.user;
  const password = (await run(['reset-password', email])).output.trim().split(' ').at(-1);
  await account.get('/me').expect(401);
  await server.guest.post('/auth/signin').send({ email, password: PASSWORD }).expect(401);
  await server.guest.post('/auth/signin').send({ email, password }).expect(200);
});
