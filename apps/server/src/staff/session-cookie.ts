import type { FastifyReply, FastifyRequest } from 'fastify';

export const SESSION_COOKIE = 'hecang_staff';

export const sessionTokenOf = (request: FastifyRequest): string =>
  request.cookies[SESSION_COOKIE] ?? '';

/** An empty token removes the cookie. */
export function setSessionCookie(reply: FastifyReply, token: string): void {
  reply.setCookie(SESSION_COOKIE, token, {
    path: '/staff',
    httpOnly: true,
    sameSite: 'strict',
    secure: reply.request.protocol === 'https',
    maxAge: token ? undefined : 0,
  });
}
