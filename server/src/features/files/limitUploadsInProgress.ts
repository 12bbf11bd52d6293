import { finished } from 'node:stream';
import { MAX_ATTACHMENT_BYTES } from '@tandem/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../../http/ApiError';

/** Keeps the process under 512 MB of RSS, with the allocator setting in docs/deployment.md. */
const MAX_BYTES_IN_PROGRESS = 5 * MAX_ATTACHMENT_BYTES;
/** Keeps one member's stalled uploads from blocking other members', and allows a retry beside a stalled one. */
const MAX_MEMBER_BYTES_IN_PROGRESS = 2 * MAX_ATTACHMENT_BYTES;
const RETRY_AFTER_SECONDS = 5;

/** A chunked body declares no size. One that declares more than the limit is refused before it is read. */
function getMaxBodyBytes({ headers }: FastifyRequest): number {
  return Math.min(Number(headers['content-length'] ?? Infinity), MAX_ATTACHMENT_BYTES);
}

function assertWithinLimit(requests: FastifyRequest[], maxBytes: number, scope: string): void {
  if (requests.reduce((total, request) => total + getMaxBodyBytes(request), 0) > maxBytes) {
    const message = `uploads in progress would exceed ${maxBytes} bytes for this ${scope}`;
    throw new ApiError('rate_limited', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
  }
}

/**
 * Bounds the total size of the bodies that the routes of `uploadApp` hold in memory, before a body is read.
 * `authenticate` returns the request's member id, or rejects.
 */
export function limitUploadsInProgress(
  uploadApp: FastifyInstance,
  authenticate: (request: FastifyRequest) => Promise<string>,
): void {
  const memberIdsByRequest = new Map<FastifyRequest, string>();

  uploadApp.addHook('onRequest', async (request, reply) => {
    const memberId = await authenticate(request);
    const otherRequests = [...memberIdsByRequest.keys()];
    const memberRequests = otherRequests.filter((other) => memberIdsByRequest.get(other) === memberId);
    assertWithinLimit([...memberRequests, request], MAX_MEMBER_BYTES_IN_PROGRESS, 'member');
    assertWithinLimit([...otherRequests, request], MAX_BYTES_IN_PROGRESS, 'instance');
    memberIdsByRequest.set(request, memberId);
    finished(reply.raw, () => {
      // A complete body stays in memory until its handler returns, even if the client has disconnected.
      if (request.body === undefined) {
        memberIdsByRequest.delete(request);
      }
    });
  });

  uploadApp.addHook('onSend', (request, _reply, _payload, done) => {
    memberIdsByRequest.delete(request);
    done();
  });
}
