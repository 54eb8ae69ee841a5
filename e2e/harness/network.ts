import type { Page } from '@playwright/test';

const isApiCall = (url: URL): boolean => !/^\/app(\/|$)/.test(url.pathname);

/**
 * Aeroplane mode as a phone has it: the device reports no connection and every API call fails,
 * but the app's own files still load, so `page.reload()` is a cold start while offline.
 */
export async function cutNetwork(page: Page): Promise<void> {
  await page.route(isApiCall, route => route.abort('internetdisconnected'));
  await reportConnection(page, false);
}

export async function restoreNetwork(page: Page): Promise<void> {
  await page.unroute(isApiCall);
  await reportConnection(page, true);
}

/** The connection returns, and the device fails to say so. */
export async function restoreNetworkSilently(page: Page): Promise<void> {
  await page.unroute(isApiCall);
  await page.evaluate(key => sessionStorage.removeItem(key), CONNECTION_KEY);
}

const CONNECTION_KEY = 'e2e.online';

/** Runs in the page. Session storage carries the state across reloads. */
function followConnectionKey(key: string): void {
  if (window === window.top) {
    Object.defineProperty(navigator, 'onLine', {
      configurable: true,
      get: () => sessionStorage.getItem(key) !== 'false',
    });
  }
}

async function reportConnection(page: Page, online: boolean): Promise<void> {
  await page.addInitScript(followConnectionKey, CONNECTION_KEY);
  await page.evaluate(followConnectionKey, CONNECTION_KEY);
  await page.evaluate(
    ([key, isOnline]) => {
      sessionStorage.setItem(key, String(isOnline));
      window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
      (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
    },
    [CONNECTION_KEY, online] as const,
  );
}
