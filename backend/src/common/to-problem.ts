import { HttpException, Logger } from '@nestjs/common';
import { codeOf } from './error-code';
import { notFound, Problem } from './problem';

export const JSON_BODY_MB = 1;

// The codes of the system, SQLite and PostgreSQL. pg reports a lost connection by message alone.
const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100)$/;
const DATABASE_AWAY =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY|57P0\d|08\w{3}|53300|25P03|40P01)$/;
const CONNECTION_LOST = /connection (terminated|error)|timeout exceeded|runner already released/i;

export function isDiskFull(error: unknown): boolean {
  const { cause } = (error ?? {}) as Error;
  return DISK_FULL.test(codeOf(error)) || (cause !== undefined && isDiskFull(cause));
}

function statusOf(error: unknown): unknown {
  return error instanceof HttpException ? error.getStatus() : (error as { status?: unknown } | null)?.status;
}

/** Turns anything thrown into a reply that is fit to show. What was not expected is logged, and never sent. */
export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const status = statusOf(error);
  if (status === 404) return notFound();
  if (status === 413) {
    const megabytes = ((error as { limit?: number }).limit ?? JSON_BODY_MB * 2 ** 20) / 2 ** 20;
    return new Problem(413, 'too_large', {
      es: `La petición supera el límite de ${megabytes} MB.`,
      en: `The request is over the limit of ${megabytes} MB.`,
    });
  }
  if (typeof status === 'number' && status >= 400 && status < 500) {
    return new Problem(status, 'unreadable', {
      es: 'No se pudo leer la petición. Revisa la dirección, las cabeceras y el JSON.',
      en: 'The request could not be read. Check its address, headers and JSON.',
    });
  }
  new Logger('Fault').error(error);
  const message = error instanceof Error ? error.message : '';
  if (isDiskFull(error)) {
    return new Problem(507, 'storage_full', {
      es: 'El servidor se ha quedado sin espacio y no se ha guardado nada. Inténtalo más tarde.',
      en: 'The server has run out of space, and nothing was saved. Try again later.',
    });
  }
  if (DATABASE_AWAY.test(codeOf(error)) || CONNECTION_LOST.test(message)) {
    return new Problem(503, 'unavailable', {
      es: 'El servicio no está disponible en este momento. Inténtalo de nuevo en unos segundos.',
      en: 'The service is not available right now. Try again in a few seconds.',
    });
  }
  return new Problem(500, 'server_fault', {
    es: 'Algo ha fallado en el servidor. Inténtalo de nuevo.',
    en: 'Something failed on the server. Try again.',
  });
}
