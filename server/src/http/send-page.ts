import type { FastifyReply } from 'fastify';

/** The page can run no script, and its address, which holds a code or a token, is not passed on. */
export function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
    .header('referrer-policy', 'no-referrer')
    .send(html);
}
