import type { onSendHookHandler } from 'fastify';

/**
 * The map on iOS stores any complete answer as the tile, whatever its status, and even over a good one.
 * So a failure promises its loader one byte more than it sends, and hangs up: a broken transfer is never stored.
 */
export const breakOffFailures: onSendHookHandler = (request, reply, _payload, sendAsUsual) => {
  if (reply.statusCode < 400 || !request.headers['user-agent']?.includes('CFNetwork')) return sendAsUsual();
  reply.raw.writeHead(reply.statusCode, { 'cache-control': 'no-store', 'content-length': 1, connection: 'close' });
  reply.raw.end();
};
