import {
  button,
  centreOf,
  chip,
  expect,
  flick,
  openPlanner,
  planFrom,
  stopsOn,
  swipe,
  test,
} from './harness';

test('buttons and chips answer to a keyboard and a mouse, once each', async ({ page }) => {
  await openPlanner(page, planFrom({ rome: ['pantheon'] }));
  await button(page, 'Add').press('Enter');
  const free = chip(page, 'Free');
  await free.press('Space');
  await expect(free).toBeChecked();
  await free.press('Enter');
  await expect(free).not.toBeChecked();
  await free.click();
  await expect(free).toBeChecked();
  await free.tap();
  await expect(free).not.toBeChecked();
});

test('a touch that scrolls, or stops a scroll, presses nothing', async ({ page }) => {
  const day = 'pantheon trevi-fountain spanish-steps piazza-navona piazza-del-popolo janiculum';
  await openPlanner(page, planFrom({ rome: Array(6).fill(day) }));
  const list = page.getByTestId('planner-list');
  const pressed = [];
  page.on('framenavigated', frame => pressed.push(frame.url()));

  await swipe(stopsOn(page, 1).nth(2), { y: -60 });
  await expect.poll(() => list.evaluate(element => element.scrollTop)).toBeGreaterThan(0);
  const { x, y } = await centreOf(list);
  await flick(stopsOn(page, 1).nth(2), { y: -300 });
  await page.touchscreen.tap(x, y);

  await button(page, 'Trip options').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(pressed).toEqual([]);
});
