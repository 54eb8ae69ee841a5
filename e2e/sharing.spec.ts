import { button, expect, openAs, saveTripByApi, shown, signUpByApi, test } from './harness';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance 11: a share link opens with no account until the trip is made private', async ({
  page,
  request,
  openOtherPhone,
}) => {
  const owner = await signUpByApi(request);
  const { id } = await saveTripByApi(request, owner);
  await openAs(page, owner, `/app/itineraries/${id}`);
  await button(page, 'Share link').tap();
  await button(page, 'Make public and share').tap();
  await expect(shown(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const friend = await openOtherPhone();
  await friend.goto(link);
  await expect(shown(friend, 'Roman holiday')).toBeVisible();
  await expect(shown(friend, 'Trevi Fountain').first()).toBeVisible();
  await expect(button(friend, 'Copy to my trips')).toBeVisible();
  await expect(button(friend, 'Delete')).toBeHidden();

  const toggle = page.getByRole('switch', { name: 'Public' });
  await toggle.tap();
  await expect(toggle).not.toBeChecked();
  await expect(toggle).toBeEnabled();
  await friend.goto(link);
  await expect(shown(friend, 'Itinerary not available')).toBeVisible();
  await expect(shown(friend, 'Roman holiday')).toBeHidden();
});
