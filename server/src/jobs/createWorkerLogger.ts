import { Logger as WorkerLogger, type LogLevel } from 'graphile-worker';
import type { Level, Logger } from 'pino';

const PINO_LEVELS: Record<`${LogLevel}`, Level> = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' };

/** Forwards graphile-worker's messages without their metadata, which includes job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
