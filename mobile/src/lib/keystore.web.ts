import type { Keystore } from './keystoreInterface';

const KEY = 'trip-planner.session';

// A browser has no keystore. The page's content policy keeps foreign scripts away from this.
export const keystore: Keystore = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
