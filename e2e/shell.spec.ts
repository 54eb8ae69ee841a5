import { cutNetwork, expect, restoreNetwork, test } from './harness';

test('the app starts under its content policy, with its icon font', async ({ page }) => {
  await page.goto('/app/');
  await expect(page.getByRole('tab')).toHaveCount(4);
  const loadedFonts = () =>
    page.evaluate(() =>
      [...document.fonts].filter(font => font.status === 'loaded').map(font => font.family),
    );
  await expect.poll(loadedFonts).toContain('Ionicons');
});

test('with the network cut, the app reopens but cannot reach the server', async ({ page }) => {
  const connection = () =>
    page.evaluate(async () => ({
      online: navigator.onLine,
      reached: await fetch('/health').then(
        () => true,
        () => false,
      ),
    }));
  await page.goto('/app/');

  await cutNetwork(page);
  await page.reload();
  await expect(page.getByRole('tab')).toHaveCount(4);
  expect(await connection()).toEqual({ online: false, reached: false });

  await restoreNetwork(page);
  expect(await connection()).toEqual({ online: true, reached: true });
});
