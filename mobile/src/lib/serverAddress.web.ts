import type * as Phone from './serverAddress';

export const SERVER_URL: typeof Phone.SERVER_URL = window.location.origin;
