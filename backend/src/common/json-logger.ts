import { ConsoleLogger } from '@nestjs/common';
import { QueryFailedError } from 'typeorm';
import { codeOf } from './error-code';

/** A failed query carries its values, and its message may quote them, so only its code and its SQL are kept. */
function describe(error: Error): object {
  const { name, stack = '' } = error;
  const cause = error instanceof QueryFailedError ? { query: error.query } : { message: error.message };
  return {
    name,
    code: codeOf(error) || undefined,
    ...cause,
    stack: stack.match(/^ +at .*/gm)?.map((frame) => frame.trim()),
  };
}

/** One JSON object a line, for faults and warnings only. Requests are not logged. */
export class JsonLogger extends ConsoleLogger {
  constructor() {
    super({ json: true, logLevels: ['fatal', 'error', 'warn'] });
  }

  override error(message: unknown, ...rest: unknown[]): void {
    super.error(message instanceof Error ? describe(message) : message, ...rest);
  }
}
