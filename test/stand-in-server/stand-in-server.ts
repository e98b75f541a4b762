import { BUSINESS_TIME_HEADER } from '@hecang/domain/api/headers';
import { problemSchema } from '@hecang/domain/api/problem.schema';
import { AxiosError } from 'axios';
import { CANNED_REPLIES } from './canned-replies';
import { NOW } from './canned-market';

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const within = (ms, reply) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AxiosError('timeout', AxiosError.ECONNABORTED)), ms);
    reply.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export const refuse = (status, code, detail) => async () => ({
  status,
  data: problemSchema.parse({
    type: 'about:blank',
    title: code,
    status,
    code,
    detail,
    traceId: '1',
  }),
});

const answer = async ({ route }) =>
  route in CANNED_REPLIES
    ? { status: 200, data: JSON.parse(JSON.stringify(CANNED_REPLIES[route])) }
    : refuse(404, 'NOT_FOUND', '未找到该内容')();

export const delay =
  (ms, behaviour = answer) =>
  (call) =>
    pause(ms).then(() => behaviour(call));

export const timeOut = () => new Promise(() => {});

export const dropConnection = () =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

/**
 * An in-memory server with canned replies and no rules. A route, such as `GET /cash`, answers
 * unless it is given one of the behaviours above.
 */
export class StandInServer {
  calls = [];
  down = false;
  private upcoming = new Map();

  /** The route's next calls meet these behaviours, one each. */
  next(route, ...behaviours) {
    this.upcoming.set(route, behaviours);
  }

  callsTo(route) {
    return this.calls.filter((call) => call.route === route);
  }

  reset() {
    this.calls = [];
    this.down = false;
    this.upcoming.clear();
  }

  /** Takes the place of the network under axios. */
  adapter = async (config) => {
    const { method, url, headers, data, timeout } = config;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const call = { route: `${method.toUpperCase()} ${url}`, headers, body };
    const reply = await within(timeout, this.receive(call)).catch((error) =>
      Promise.reject(Object.assign(error, { config })),
    );

    const response = { ...reply, headers: { [BUSINESS_TIME_HEADER]: NOW }, config };
    if (reply.status < 400) return response;
    throw new AxiosError('refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
  };

  /** Takes the place of `fetch`, which asks for `/health` and for a stream that stays silent. */
  fetch = async (url, { method = 'GET', headers = {} } = {}) => {
    const { status } = await this.receive({ route: `${method} ${url}`, headers });
    return { status, ok: status < 400, body: { getReader: () => ({ read: timeOut }) } };
  };

  private receive(call) {
    this.calls.push(call);
    if (this.down) return dropConnection();
    return (this.upcoming.get(call.route)?.shift() ?? answer)(call);
  }
}
