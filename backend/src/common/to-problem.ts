import { HttpException, Logger } from '@nestjs/common';
import { notFound, Problem } from './problem';

export const JSON_BODY_MB = 1;

function statusOf(error: unknown): unknown {
  return error instanceof HttpException ? error.getStatus() : (error as { status?: unknown } | null)?.status;
}

/** Turns anything thrown into a reply that is fit to show. What was not expected is logged, and never sent. */
export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const status = statusOf(error);
  if (status === 404) return notFound();
  if (status === 413) {
    return new Problem(413, 'too_large', {
      es: `La petición supera el límite de ${JSON_BODY_MB} MB.`,
      en: `The request is over the limit of ${JSON_BODY_MB} MB.`,
    });
  }
  if (typeof status === 'number' && status >= 400 && status < 500) {
    return new Problem(status, 'unreadable', {
      es: 'No se pudo leer la petición. Revisa la dirección, las cabeceras y el JSON.',
      en: 'The request could not be read. Check its address, headers and JSON.',
    });
  }
  new Logger('Fault').error(error instanceof Error ? error.stack : String(error));
  return new Problem(500, 'server_fault', {
    es: 'Algo ha fallado en el servidor. Inténtalo de nuevo.',
    en: 'Something failed on the server. Try again.',
  });
}
