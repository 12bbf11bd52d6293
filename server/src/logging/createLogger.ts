import type { FastifyReply, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

// The serializers are allowlists. Bodies, headers, query strings and the `detail` of a PostgreSQL error can hold
// passwords, codes, tokens, account numbers or health details.
const SERIALIZERS = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  res: (reply: FastifyReply) => ({ statusCode: reply.statusCode }),
  err: (error: NodeJS.ErrnoException) => ({ type: error.name, code: error.code, stack: error.stack }),
};

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: SERIALIZERS }, destination);
}
