import * as Keychain from 'react-native-keychain';
import type { Keystore } from './keystoreInterface';

const service = 'trip-planner.session';

export const keystore: Keystore = {
  async read() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    await Keychain.setGenericPassword('session', secret, {
      service,
      // Readable while a queued save goes out from a locked phone, and left out of backups.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
