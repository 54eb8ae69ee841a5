import { v4 } from 'uuid';
import type * as Phone from './newId';

export const newId: typeof Phone.newId = () => v4();
