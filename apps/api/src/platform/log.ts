import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export type Log = Logger;

/** The database quotes duplicate keys in its messages, and mail servers quote recipients. */
export function describeError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message
    .slice(0, 1000)
    .replace(/ dup key:.*/s, '')
    .replace(/[^\s<"']+@[^\s>"']+/g, '[address]');
}

function serializeError(error: Error): object {
  return {
    type: error.constructor.name,
    message: describeError(error),
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

/** Logs go to standard error, so that a command's result stands alone on standard output. */
export function createLog(settings: Settings, destination: DestinationStream = pino.destination(2)): Log {
  return pino(
    {
      level: settings.logLevel,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: serializeError },
    },
    destination,
  );
}
