import { blogPostSchema } from '@trip-planner/rules';
import { BundledPostsService, readBundledPosts } from '../src/blog/bundled-posts.service';
import { PAGE_SIZE } from '../src/common/paging';
import { uploadSamplePhoto } from './support/sample-photo';
import { startTestApp, type Account, type TestApp } from './support/test-app';

const POST = { title: 'A weekend', body: 'Go **early**.' };

let server: TestApp;
let editor: Account;
beforeAll(async () => {
  server = await startTestApp();
  editor = await server.signUpEditor();
});
afterAll(() => server.close());

const write = async (post = {}) =>
  (
    await editor
      .post('/editor/posts')
      .send({ ...POST, ...post })
      .expect(201)
  ).body;
const change = (post, changes) =>
  editor.put(`/editor/posts/${post.id}`).send({ ...post, ...changes });
const read = (id: string) => server.guest.get(`/posts/${id}`);
const listed = async (path = '/posts') => (await editor.get(path)).body.items.map(post => post.id);

it('ships six articles whose every link into the app opens something', async () => {
  const posts = readBundledPosts();
  expect(await listed()).toEqual(posts.map(post => post.id));
  expect(posts).toHaveLength(6);
  for (const { id, cityId } of posts) {
    const { html } = blogPostSchema.parse((await read(id).expect(200)).body);
    expect(html).toContain('href="/app/itineraries/');
    await server.guest.get(`/cities/${cityId}/attractions`).expect(200);
    for (const [, path] of html.matchAll(/href="\/app([^"]+)"/g)) {
      expect([path, (await server.guest.get(path)).status]).toEqual([path, 200]);
    }
  }
});

it('shows a post to readers only while it is published', async () => {
  const draft = await write();
  await read(draft.id).expect(404);
  expect(await listed()).not.toContain(draft.id);
  expect(await listed('/editor/posts')).toContain(draft.id);

  const { body: published } = await change(draft, { publishedAt: 'now' }).expect(200);
  expect((await read(draft.id)).body.html).toBe('<p>Go <strong>early</strong>.</p>\n');
  expect((await listed())[0]).toBe(draft.id);

  const { body: renamed } = await change(published, { title: 'New', publishedAt: undefined });
  expect(renamed).toMatchObject({ title: 'New', publishedAt: published.publishedAt });

  await change(renamed, { publishedAt: null }).expect(200);
  await read(draft.id).expect(404);
});

it('holds a post back until its moment', async () => {
  const { id } = await write({ publishedAt: server.clock.instant(60_000) });
  await read(id).expect(404);
  expect(await listed()).not.toContain(id);
  server.clock.advance(60_000);
  await read(id).expect(200);
});

it('refuses a save from a stale version, unless it names none', async () => {
  const post = await write();
  await change(post, { title: 'First' }).expect(200);
  expect((await change(post, { title: 'Second' }).expect(409)).body.code).toBe('stale_version');
  await editor.post('/editor/posts').send(post).expect(409);
  expect((await change(post, { version: undefined }).expect(200)).body.version).toBe(3);
});

it('takes only an uploaded photo as a cover, and credits it', async () => {
  const photo = await uploadSamplePhoto(editor);
  const post = await write({ coverUrl: photo.url });
  expect(post.cover).toEqual(photo);
  await change(post, { coverUrl: 'https://example.com/cover.jpg' }).expect(422);
  await change(post, { cityId: 'atlantis' }).expect(422);
});

it('refuses a body past the limit', () =>
  editor
    .post('/editor/posts')
    .send({ ...POST, body: 'a'.repeat(100_001) })
    .expect(400));

it('upgrades a bundled post unless an editor has changed, unpublished or deleted it', async () => {
  const bundled = readBundledPosts();
  const [edited, hidden, deleted, untouched] = await Promise.all(
    bundled.map(async ({ id }) => (await read(id)).body),
  );
  await change(edited, { title: 'Ours' }).expect(200);
  await change(hidden, { publishedAt: null }).expect(200);
  await editor.delete(`/editor/posts/${deleted.id}`).expect(204);

  const seeds = server.app.get(BundledPostsService);
  await seeds.store(bundled);
  expect((await read(untouched.id)).body).toEqual(untouched);

  await seeds.store(bundled.map(post => ({ ...post, title: 'Upgraded' })));
  expect((await read(edited.id)).body.title).toBe('Ours');
  await read(hidden.id).expect(404);
  await read(deleted.id).expect(404);
  expect((await read(untouched.id)).body).toEqual({ ...untouched, title: 'Upgraded', version: 2 });
});

it('pages through posts of the same moment, each once', async () => {
  const before = await listed();
  const added = await Promise.all(
    Array.from({ length: PAGE_SIZE }, () => write({ publishedAt: '2020-01-01T00:00:00Z' })),
  );
  const { nextCursor } = (await server.guest.get('/posts')).body;
  const ids = [...(await listed()), ...(await listed(`/posts?cursor=${nextCursor}`))];
  expect(ids.sort()).toEqual([...before, ...added.map(post => post.id)].sort());
});
