import { finished } from 'node:stream';
import { MAX_ATTACHMENT_BYTES } from '@tandem/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../../http/ApiError';

/** Keeps the process under 512 MB of RSS, with the allocator setting in docs/deployment.md. */
const MAX_BYTES_IN_PROGRESS = 5 * MAX_ATTACHMENT_BYTES;
const RETRY_AFTER_SECONDS = 5;

/** A chunked body declares no size. One that declares more than the limit is refused before it is read. */
function getMaxBodyBytes({ headers }: FastifyRequest): number {
  return Math.min(Number(headers['content-length'] ?? Infinity), MAX_ATTACHMENT_BYTES);
}

/** Bounds the total size of the bodies that the routes of `uploadApp` hold in memory, before a body is read. */
export function limitUploadsInProgress(uploadApp: FastifyInstance): void {
  const requestsInProgress = new Set<FastifyRequest>();

  uploadApp.addHook('onRequest', (request, reply, done) => {
    const totalBytes = [...requestsInProgress, request].reduce((total, other) => total + getMaxBodyBytes(other), 0);
    if (totalBytes > MAX_BYTES_IN_PROGRESS) {
      const message = `uploads in progress would exceed ${MAX_BYTES_IN_PROGRESS} bytes on this instance`;
      throw new ApiError('rate_limited', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
    }
    requestsInProgress.add(request);
    finished(reply.raw, () => {
      // A complete body stays in memory until its handler returns, even if the client has disconnected.
      if (request.body === undefined) {
        requestsInProgress.delete(request);
      }
    });
    done();
  });

  uploadApp.addHook('onSend', (request, _reply, _payload, done) => {
    requestsInProgress.delete(request);
    done();
  });
}
