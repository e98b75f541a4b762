import type { Problem } from '@hecang/domain/api/problem.schema';
import type { Sandbox } from './sandbox';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Headers = Record<string, string>;

/** Calls the API in process. A refusal rejects with an error that has the problem's fields. */
export class Caller {
  constructor(
    private readonly app: Sandbox['app'],
    readonly headers: Headers = {},
  ) {}

  async send<Reply>(method: Method, url: string, body?: object, extra?: Headers): Promise<Reply> {
    const headers = { ...this.headers, ...extra };
    const reply = await this.app.inject({ method, url, payload: body, headers });
    if (reply.statusCode < 400) return (reply.body ? reply.json() : undefined) as Reply;
    const problem = reply.json<Problem>();
    throw Object.assign(new Error(`${method} ${url}: ${problem.code} ${problem.detail}`), problem);
  }

  get<Reply>(url: string): Promise<Reply> {
    return this.send('GET', url);
  }

  post<Reply>(url: string, body?: object): Promise<Reply> {
    return this.send('POST', url, body);
  }

  put<Reply>(url: string, body?: object): Promise<Reply> {
    return this.send('PUT', url, body);
  }

  delete<Reply>(url: string): Promise<Reply> {
    return this.send('DELETE', url);
  }
}
