import type { ErrorReply } from '@cantera/domain/common/replies';
import type { Language, Wording } from '@cantera/domain/common/wording';
import type { FieldFaults } from '@cantera/domain/input/check';

/** A refusal that the user can read. Services throw it; HTTP and the socket put it in the user's language. */
export class Problem extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    readonly wording: Wording,
    /** `extra` is copied into the reply. */
    readonly details: { faults?: FieldFaults; extra?: Record<string, unknown> } = {},
  ) {
    super(wording.en);
  }

  toReply(language: Language): ErrorReply {
    const { faults, extra } = this.details;
    const fields =
      faults && Object.fromEntries(Object.entries(faults).map(([path, text]) => [path, text[language]]));
    return {
      ...extra,
      statusCode: this.statusCode,
      code: this.code,
      message: this.wording[language],
      fields,
    };
  }
}

/** Also the answer for anything hidden, which must not differ from what does not exist. */
export const notFound = (): Problem =>
  new Problem(404, 'not_found', {
    es: 'No existe o ya no está disponible.',
    en: 'This does not exist or is no longer available.',
  });

export const notAllowed = (): Problem =>
  new Problem(403, 'not_allowed', {
    es: 'Tu cuenta no puede hacer esto.',
    en: 'Your account cannot do this.',
  });

export const signedOut = (): Problem =>
  new Problem(401, 'signed_out', { es: 'Inicia sesión para continuar.', en: 'Sign in to continue.' });

export function invalid(faults: FieldFaults): Problem {
  const list = (language: Language): string =>
    Object.entries(faults)
      .slice(0, 5)
      .map(([path, text]) => `${path.slice(0, 60)}: ${text[language]}`)
      .join(' ');
  return new Problem(
    400,
    'invalid',
    { es: `Revisa los datos. ${list('es')}`, en: `Check your input. ${list('en')}` },
    { faults },
  );
}

export function refuseFaults(faults: FieldFaults): void {
  if (Object.keys(faults).length > 0) throw invalid(faults);
}

export function found<Thing>(thing: Thing | null | undefined): Thing {
  if (thing === null || thing === undefined) throw notFound();
  return thing;
}
