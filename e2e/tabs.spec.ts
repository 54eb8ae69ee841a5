import {
  button,
  expect,
  openAs,
  removeStop,
  saveTripByApi,
  shown,
  signUpByApi,
  stopsOnServer,
  test,
} from './harness';

test('two tabs take turns at one trip, and the edits of both are saved', async ({
  page,
  context,
  request,
}) => {
  const account = await signUpByApi(request);
  const trip = await saveTripByApi(request, account);
  const planner = `/app/itineraries/${trip.id}/edit`;
  await openAs(page, account, planner);
  await removeStop(page, 'Pantheon');

  const second = await context.newPage();
  await second.goto(planner);
  await expect(shown(page, 'Open in another tab')).toBeVisible();
  await removeStop(second, 'Trevi Fountain');

  await page.bringToFront();
  await button(page, 'Use here').tap();
  await expect(shown(second, 'Open in another tab')).toBeVisible();
  await removeStop(page, 'Spanish Steps');
  await button(page, 'Save').tap();
  await expect
    .poll(() => stopsOnServer(request, account, trip.id))
    .toEqual([
      'rome-piazza-navona',
      'rome-colosseum',
      'rome-roman-forum',
      'rome-castel-sant-angelo',
    ]);
});
