import type { Problem } from '@hecang/domain/api/problem.schema';
import { isAxiosError } from 'axios';

/** The server's problem document, when the error carries one. */
export function problemOf(error: unknown): Problem | undefined {
  const body = isAxiosError<Problem | null>(error) ? error.response?.data : undefined;
  // A proxy's error page has neither. The schema would bring zod to the app's first screen.
  return typeof body?.code === 'string' && typeof body.detail === 'string' ? body : undefined;
}

/** The server heard the request and said no. After any other failure its outcome is unknown. */
export const isRefusal = (error: unknown): boolean => (problemOf(error)?.status ?? 500) < 500;

export const isTimeout = (error: unknown): boolean =>
  isAxiosError(error) && (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');
