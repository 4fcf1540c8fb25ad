import { regionOf } from '../catalog/regions';
import { sportFieldFaults } from '../catalog/sport-fields';
import type { FieldFaults } from '../input/check';
import type { OfferInput } from './inputs';

/** The rules that depend on more than one field. The pin and the date are the server's, which has outlines and zones. */
export function offerFaults(offer: OfferInput): FieldFaults {
  const { targetRole, specialty, ageMin, ageMax } = offer;
  const faults = sportFieldFaults({ ...offer, country: regionOf(offer.region).country });
  if (offer.positionCode && targetRole !== 'player') {
    faults.positionCode = {
      es: 'La posición solo se pide a jugadores.',
      en: 'A position is asked of players only.',
    };
  }
  if (specialty && targetRole === 'player') {
    faults.specialty = {
      es: 'La especialidad solo se pide a profesionales.',
      en: 'A specialty is asked of professionals only.',
    };
  }
  if (ageMin && ageMax && ageMin > ageMax) {
    faults.ageMax = {
      es: 'No puede ser menor que la edad mínima.',
      en: 'Cannot be less than the minimum age.',
    };
  }
  return faults;
}
