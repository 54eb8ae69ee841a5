import formatOneDraft from '../mobile/testing/fixtures/draft-format-1.json';
import { button, expect, openPlanner, planFrom, stopsOn, test } from './harness';

const DRAFT_ID = '00000001-0000-4000-8000-000000000001';

test('an edit is kept although the tab is closed before it can draw again', async ({
  page,
  context,
}) => {
  await openPlanner(page, planFrom({ rome: ['pantheon trevi-fountain spanish-steps'] }));
  await button(page, 'Options for Trevi Fountain').tap();
  const address = page.url();
  const halted = page.waitForEvent('dialog');
  const removing = button(page.getByRole('dialog'), 'Remove').evaluate(async remove => {
    remove.click();
    // The tap's own promises settle, and then the alert keeps every later task from running.
    for (let turn = 0; turn < 100; turn++) {
      await undefined;
    }
    window.alert('Halted');
  });
  await halted;
  await Promise.allSettled([removing, page.close()]);

  const reopened = await context.newPage();
  await reopened.goto(address);
  await expect(stopsOn(reopened, 1)).toHaveText(['Pantheon', 'Spanish Steps']);
});

test('a draft that the first release stored in a browser opens', async ({ page }) => {
  await page.goto('/health');
  await page.evaluate(
    ([key, text]) =>
      new Promise(resolve => {
        const opening = indexedDB.open('trip-planner', 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries').put(text, key);
        opening.onsuccess = () => resolve(opening.result.close());
      }),
    [`drafts/guest/${DRAFT_ID}`, JSON.stringify(formatOneDraft)],
  );
  await page.goto(`/app/itineraries/${DRAFT_ID}/edit`);
  await expect(page.getByTestId('trip-heading')).toContainText(formatOneDraft.working.title);
});
