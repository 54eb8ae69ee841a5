import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

export async function openDeviceStorage(name: string): Promise<KeyValueStorage> {
  return createAsyncStorage(name);
}
