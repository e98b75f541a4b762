import { http } from '@hecang/api-client/http';
import type { SignInReply } from '@hecang/domain/account/account.schema';
import { BUSINESS_TIME_HEADER } from '@hecang/domain/api/headers';
import { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { endSession, renewSession } from '../session/renew-session';
import { currentSession } from '../session/session-store';
import { learnBusinessTime } from '../time/business-time';
import { recheckConnectivity } from './connectivity';

type Call = InternalAxiosRequestConfig & { sentAs?: SignInReply; repeated?: boolean };

function sign(call: Call): Call {
  const session = currentSession();
  if (session && call.url !== '/auth/refresh') {
    call.headers.setAuthorization(`Bearer ${session.token}`);
    call.sentAs = session;
  }
  return call;
}

function noteTime(response: AxiosResponse): AxiosResponse {
  const time: unknown = response.headers[BUSINESS_TIME_HEADER];
  if (typeof time === 'string') learnBusinessTime(time);
  return response;
}

async function recover(error: unknown): Promise<AxiosResponse> {
  if (!isAxiosError(error) || !error.config || error.code === 'ERR_CANCELED') throw error;
  const { sentAs, repeated, ...call }: Call = error.config;
  const status = error.response?.status;
  if (status === undefined || status > 500) recheckConnectivity();
  if (status !== 401 || !sentAs) throw error;

  if (!repeated) await renewSession(sentAs.token);
  else if (currentSession()?.token === sentAs.token) endSession();
  // One person's call is never repeated in the name of the next.
  if (repeated || currentSession()?.user.id !== sentAs.user.id) throw error;
  const again: Call = { ...call, repeated: true };
  return http.request(again);
}

export function connectHttp(apiUrl: string): void {
  http.defaults.baseURL = apiUrl;
  http.interceptors.request.use(sign);
  http.interceptors.response.use(noteTime, recover);
}
