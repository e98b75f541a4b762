import { fastifyCookie } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

export const SESSION_COOKIE = 'hecang_staff';

export const sessionTokenOf = (request: FastifyRequest): string =>
  fastifyCookie.parse(request.headers.cookie ?? '')[SESSION_COOKIE] ?? '';

/** An empty token removes the cookie. */
export function setSessionCookie(reply: FastifyReply, token: string): void {
  const cookie = fastifyCookie.serialize(SESSION_COOKIE, token, {
    path: '/staff',
    httpOnly: true,
    sameSite: 'strict',
    secure: reply.request.protocol === 'https',
    maxAge: token ? undefined : 0,
  });
  reply.header('set-cookie', cookie);
}
