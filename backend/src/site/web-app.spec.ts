import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createStorage } from '../../test/support/storage';
import { startTestApp, type TestApp } from '../../test/support/test-app';
import { Settings } from '../common/settings';

let server: TestApp;
let webAppDir: string;

beforeAll(async () => {
  const storage = await createStorage();
  // Installs live under such folders as ~/.npm, which static servers like to hide.
  webAppDir = join(storage.env.DATA_DIR, '.hidden/dist');
  const settings = Object.assign(new Settings(storage.env), { webAppDir });
  server = await startTestApp({
    storage,
    override: builder => builder.overrideProvider(Settings).useValue(settings),
  });
});
afterAll(async () => {
  await server.close();
  await server.storage.remove();
});

it('says so while the app is not built', async () => {
  expect((await server.guest.get('/app/').expect(404)).body.message).toMatch(/make build/);
});

describe('the built app', () => {
  beforeAll(() => {
    mkdirSync(join(webAppDir, 'assets'), { recursive: true });
    writeFileSync(join(webAppDir, 'index.html'), 'the page');
    writeFileSync(join(webAppDir, 'assets/main-abc.js'), 'run();'.repeat(1000));
  });

  it.each(['/app/', '/app/itineraries/some-id'])(
    'answers %s with its page, never from a stale cache',
    path => server.guest.get(path).expect(200, 'the page').expect('Cache-Control', 'no-cache'),
  );

  it('compresses its scripts and lets them be kept', async () => {
    await server.guest
      .get('/app/assets/main-abc.js')
      .expect('Content-Encoding', 'gzip')
      .expect('Cache-Control', /immutable/);
    await server.guest
      .get('/app/assets/main-old.js')
      .expect(404)
      .expect('Cache-Control', 'no-store');
  });

  it('allows only its own scripts, and does not insist on HTTPS', async () => {
    const policy = (await server.guest.get('/app/')).headers['content-security-policy'];
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toMatch(/script-src|upgrade-insecure-requests|\*|http/);
  });
});
