import { describe, expect, it } from 'vitest';
import { createLogger } from './createLogger';

describe('createLogger', () => {
  it('omits the row values that a PostgreSQL error carries', () => {
    const lines: string[] = [];
    const logger = createLogger('info', { write: (line) => lines.push(line) });
    const error = Object.assign(new Error('check failed'), { code: '23514', detail: 'Failing row contains (7654321)' });

    logger.error({ err: error }, 'request failed');

    expect(lines).toEqual([expect.stringContaining('"code":"23514"')]);
    expect(lines).toEqual([expect.not.stringContaining('Failing row')]);
  });
});
