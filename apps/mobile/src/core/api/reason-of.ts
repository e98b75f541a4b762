import { isTimeout, problemOf } from '@hecang/api-client/problem';
import { t } from 'i18next';

/** What to tell the investor about a failed call: the server's own reason when it gave one. */
export const reasonOf = (error: unknown): string =>
  problemOf(error)?.detail ?? t(isTimeout(error) ? 'failure.timeout' : 'failure.network');
