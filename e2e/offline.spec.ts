import {
  button,
  expect,
  openAs,
  openTab,
  removeStop,
  saveTripByApi,
  SESSION_KEY,
  shown,
  signInOnScreen,
  signUpByApi,
  stopsOnServer,
  test,
} from './harness';

// The browser is really offline here, so the page itself must come from the service worker.
test.use({ serviceWorkers: 'allow' });

/** Runs in the page. */
async function storedKeys() {
  const outcome = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const database = await outcome(indexedDB.open('trip-planner'));
  const [store] = database.objectStoreNames;
  return (await outcome(database.transaction(store).objectStore(store).getAllKeys())).join();
}

/** Signs in to an account with one trip that this phone never opens, and waits until it is kept. */
async function prepareForOffline(page, request) {
  const account = await signUpByApi(request);
  const trip = await saveTripByApi(request, account);
  await openAs(page, account, '/app/profile');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  for (const part of [trip.id, '"attractions","rome"', '"cities"', '"rates"']) {
    await expect.poll(() => page.evaluate(storedKeys)).toContain(part);
  }
  return { account, trip };
}

test('acceptance 10: offline, a saved trip opens read-only under a banner; an edit waits', async ({
  page,
  context,
  request,
}) => {
  const { account, trip } = await prepareForOffline(page, request);
  await context.setOffline(true);
  await page.goto('/app/dashboard');
  await button(page, /Roman holiday/).tap();
  await expect(button(page, 'Edit offline')).toBeVisible();
  await expect(shown(page, /You're offline/).last()).toBeVisible();
  await expect(shown(page, 'Trevi Fountain')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await expect(page.getByRole('switch', { disabled: false })).toHaveCount(0);

  await button(page, 'Edit offline').tap();
  await removeStop(page, 'Pantheon');
  await button(page, 'Save').tap();
  await expect(shown(page, /waiting/i).last()).toBeVisible();
  await page.goto('/app/dashboard');
  await expect(button(page, /Roman holiday/)).toContainText('Waiting to be sent');
  expect(await stopsOnServer(request, account, trip.id)).toContain('rome-pantheon');

  await context.setOffline(false);
  await expect(shown(page, /Waiting|Saving|You're offline/)).toHaveCount(0);
  expect(await stopsOnServer(request, account, trip.id)).not.toContain('rome-pantheon');
});

test('case 15: an expired token offline signs nobody out; a refused refresh asks to sign in', async ({
  page,
  context,
  request,
  backend,
}) => {
  const { account, trip } = await prepareForOffline(page, request);
  await context.setOffline(true);
  // The server answers a token that it cannot verify as it does an expired one.
  await page.evaluate(key => {
    const session = JSON.parse(localStorage.getItem(key));
    localStorage.setItem(key, JSON.stringify({ ...session, sessionToken: 'expired' }));
  }, SESSION_KEY);
  await page.goto(`/app/itineraries/${trip.id}`);
  await expect(shown(page, 'Trevi Fountain')).toBeVisible();
  await expect(shown(page, /You're offline/).last()).toBeVisible();

  const refreshed = page.waitForResponse('/auth/refresh');
  await context.setOffline(false);
  expect((await refreshed).status()).toBe(200);
  await button(page, 'Edit').tap();
  await removeStop(page, 'Pantheon');

  const printed = await backend.command('reset-password', account.email);
  await button(page, 'Save').tap();
  await expect(shown(page, /Your session has ended. Your trips/)).toBeVisible();
  await signInOnScreen(page, { ...account, password: printed.trim().split(/\s/).pop() });
  await button(page, 'Back').tap();
  await openTab(page, 'Dashboard');
  await expect(button(page, /Roman holiday/)).toContainText('6 stops');
  await expect(shown(page, /Waiting|Saving/)).toHaveCount(0);
});

test('case 16: a stop that was never opened shows in full after an offline restart', async ({
  page,
  context,
  request,
}) => {
  const { trip } = await prepareForOffline(page, request);
  const seventh = await (await request.get('/attractions/rome-castel-sant-angelo')).json();
  await context.setOffline(true);
  await page.goto(`/app/itineraries/${trip.id}`);
  await shown(page, seventh.name).tap();
  for (const detail of [seventh.description.slice(0, 60), seventh.address, seventh.tips[0]]) {
    await expect(shown(page, detail)).toBeVisible();
  }
});
