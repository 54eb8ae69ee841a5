import {
  button,
  centreOf,
  chip,
  expect,
  Finger,
  flick,
  openPlanner,
  planFrom,
  stopsOn,
  swipe,
  test,
  touchPointOf,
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

test('a button dims under a finger, and lets go when the finger slides off', async ({ page }) => {
  await openPlanner(page, planFrom({ rome: ['pantheon'] }));
  const add = button(page, 'Add');
  const at = await touchPointOf(add);
  const finger = await Finger.press(page, at);
  await expect(add).toHaveCSS('opacity', '0.6');
  await finger.moveTo({ x: at.x, y: at.y - 60 });
  await expect(add).toHaveCSS('opacity', '1');
  await finger.lift();
  await expect(page.getByTestId('add-panel')).toBeHidden();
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
