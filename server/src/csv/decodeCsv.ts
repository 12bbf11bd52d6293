import { text } from 'node:stream/consumers';
import { ReadableStream, TextDecoderStream } from 'node:stream/web';
import { MIMEType } from 'node:util';
import { ApiError } from '../http/ApiError';

/** Decodes `content` with the `charset` of `contentType`, UTF-8 by default. Drops a BOM and ends each line with `\n`. */
export async function decodeCsv(content: Buffer, contentType = 'text/csv'): Promise<string> {
  const charset = new MIMEType(contentType).params.get('charset') ?? 'utf-8';
  try {
    // Node 20's one-shot TextDecoder reads windows-1252 as ISO-8859-1, which has no ’ or œ. Its stream does not.
    const decoder = new TextDecoderStream(charset, { fatal: true });
    return (await text(ReadableStream.from([content]).pipeThrough(decoder))).replace(/\r\n?/g, '\n');
  } catch (error) {
    if (error instanceof RangeError) {
      throw new ApiError('validation_failed', `charset (${charset}) is not a known encoding`);
    }
    throw new ApiError(
      'validation_failed',
      `file has bytes that are invalid in charset ${charset}; save it as "CSV UTF-8", or name its encoding, as in "Content-Type: text/csv; charset=windows-1252"`,
    );
  }
}
