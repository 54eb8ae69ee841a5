import {
  button,
  expect,
  openAs,
  romanHoliday,
  saveTripByApi,
  shareByApi,
  shown,
  signUpEditor,
  test,
} from './harness';

const SCRIPT = '<script>alert("hi")</script>';

test('an article opens from Home, and its link opens the ready-made trip in the app', async ({
  page,
}) => {
  await page.goto('/app/');
  await button(page, 'See all: Latest posts').tap();
  await button(page, /What to book ahead in Rome/).tap();
  const article = page.frameLocator('iframe');
  await expect(article.getByRole('heading', { name: 'The Colosseum' })).toBeVisible();
  await article.getByRole('link', { name: 'Rome in 3 days' }).tap();
  await expect(button(page, 'Copy to my trips')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(article.getByRole('heading', { level: 1 })).toHaveText(/What to book ahead/);
});

test('a title or post that holds <script> stays text everywhere', async ({
  page,
  request,
  backend,
  faults,
}) => {
  page.on('dialog', dialog => faults.push(`A script ran: ${dialog.message()}`));
  const editor = await signUpEditor(request, backend);
  const { headers } = editor;
  const data = { title: `</title>${SCRIPT}`, summary: SCRIPT, body: SCRIPT, publishedAt: 'now' };
  const post = await (await request.post('/editor/posts', { headers, data })).json();
  const trip = await saveTripByApi(request, editor, romanHoliday(SCRIPT));
  const shareUrl = await shareByApi(request, editor, trip.id);

  await openAs(page, editor, '/app/');
  await expect(shown(page, SCRIPT)).toHaveCount(3);
  for (const path of ['/app/blog', '/app/explore?kind=user', '/app/dashboard', shareUrl]) {
    await page.goto(path);
    await expect(shown(page, SCRIPT).first()).toBeVisible();
  }
  await page.goto(`/app/blog/${post.id}`);
  const article = page.frameLocator('iframe');
  await expect(article.locator('h1')).toHaveText(data.title);
  await expect(article.locator('p')).toHaveText(SCRIPT);
  await expect(article.locator('script')).toHaveCount(0);
  await expect(page.locator('iframe')).not.toHaveAttribute('sandbox', /allow-scripts/);

  await request.delete(`/editor/posts/${post.id}`, { headers });
  await request.delete(`/itineraries/${trip.id}`, { headers });
});
