import { APP_SERVER_URL } from '@env';
import { Platform } from 'react-native';

// Android's emulator sees the development machine as 10.0.2.2; iOS's simulator shares its network.
const DEVELOPMENT_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:3001' : 'http://127.0.0.1:3001';

/** The backend's address, with no trailing slash. */
export const SERVER_URL: string = (APP_SERVER_URL || DEVELOPMENT_URL).replace(/\/+$/, '');
