// Hermes has no source of secure random numbers until this is loaded.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

export function newId(): string {
  return v4();
}
