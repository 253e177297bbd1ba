import { createHttp } from '@pg-booking/client';
import { API_ORIGIN } from './origin';
import { tokens } from './tokens';

export const http = createHttp({ origin: API_ORIGIN, tokens });

/** The server names its files by path; a file on the device keeps its own address. */
export const fileUrl = (path: string) => (path.startsWith('/') ? `${API_ORIGIN}${path}` : path);
