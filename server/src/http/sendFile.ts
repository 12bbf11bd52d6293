import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

export interface DownloadableFile {
  content: Buffer | Readable;
  mime: string;
  /** ASCII, chosen by the server. */
  fileName?: string;
}

/** Sends the file as a download, so that a browser never renders an upload under the API's origin. */
export function sendFile(reply: FastifyReply, { content, mime, fileName }: DownloadableFile): FastifyReply {
  const disposition = fileName === undefined ? 'attachment' : `attachment; filename="${fileName}"`;
  return reply.type(mime).header('content-disposition', disposition).send(content);
}
