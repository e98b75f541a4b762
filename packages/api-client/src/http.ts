import axios, { type AxiosRequestConfig } from 'axios';

const TIMEOUT_MS = 10_000;

/** Every call goes through this instance. Each app gives it an address and its way of signing in. */
export const http = axios.create({ timeout: TIMEOUT_MS });

export async function request<Reply>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Reply> {
  const headers = { ...config.headers, ...options?.headers };
  return (await http.request<Reply>({ ...config, ...options, headers })).data;
}
