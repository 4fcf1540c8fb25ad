import type { Party } from '@cantera/domain/applications/statuses';
import { Problem } from '../common/problem';
import type { ApplicationRow } from './application-rows';

export const offerClosed = (): Problem =>
  new Problem(409, 'offer_closed', {
    es: 'Esta oferta ya está cerrada.',
    en: 'This offer is closed and takes no more applications.',
  });

/** `applicationIds` in the reply says which of many were at fault. */
const naming = (rows: ApplicationRow[]): { extra: Record<string, unknown> } => ({
  extra: { applicationIds: rows.map(({ applicationId }) => applicationId) },
});

export const spellAdded = (rows: ApplicationRow[]): Problem =>
  new Problem(
    409,
    'spell_added',
    {
      es: 'Este fichaje ya está en una trayectoria, y solo el club puede deshacerlo.',
      en: 'This signing is already in a career, and only the club can undo it.',
    },
    naming(rows),
  );

/** Says why the table of transitions refuses these applications. */
export function cannotMove(party: Party, rows: ApplicationRow[]): Problem {
  if (party === 'club') {
    const wording =
      rows.length === 1
        ? { es: 'Esta persona ya se retiró.', en: 'This application has been withdrawn.' }
        : {
            es: `${rows.length} personas ya se retiraron.`,
            en: `${rows.length} applications have been withdrawn.`,
          };
    return new Problem(409, 'application_withdrawn', wording, naming(rows));
  }
  if (rows[0]?.applicationStatus === 'signed') return spellAdded(rows);
  return new Problem(409, 'application_rejected', {
    es: 'El club ya respondió, así que no se puede retirar.',
    en: 'The club has already answered, so this cannot be withdrawn.',
  });
}

export const notOfThisOffer = (applicationIds: string[]): Problem =>
  new Problem(
    404,
    'not_found',
    {
      es: 'Alguna candidatura no es de esta oferta o ya no está disponible. No se ha cambiado ninguna.',
      en: 'An application is not of this offer, or is no longer available. None was changed.',
    },
    { extra: { applicationIds } },
  );

export const minorsNeedVerifiedClub = (rows: ApplicationRow[]): Problem =>
  new Problem(
    403,
    'club_not_verified',
    {
      es: 'Solo un club verificado puede citar a un menor. Pide la verificación desde tu perfil.',
      en: 'Only a verified club can call a minor to a trial. Request verification from your profile.',
    },
    naming(rows),
  );

export const noTrial = (): Problem =>
  new Problem(409, 'no_trial', {
    es: 'Esta candidatura no tiene ninguna prueba pendiente.',
    en: 'This application has no trial to come.',
  });

export const trialChanged = (): Problem =>
  new Problem(409, 'trial_changed', {
    es: 'El club ha cambiado la prueba. Revísala y responde de nuevo.',
    en: 'The club has changed the trial. Check it and answer again.',
  });

export const notSigned = (): Problem =>
  new Problem(409, 'not_signed', {
    es: 'Solo un fichaje puede añadirse a la trayectoria.',
    en: 'Only a signing can be added to a career.',
  });
