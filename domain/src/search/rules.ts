import type { FieldFaults } from '../input/check';
import type { SearchFilters } from './filters';

/** What is wrong with filters, of people or of offers, that are each valid alone. */
export function searchFaults({ ageMin, ageMax, lat, lng, radiusKm, sort }: SearchFilters): FieldFaults {
  const faults: FieldFaults = {};
  if (ageMin !== undefined && ageMax !== undefined && ageMin > ageMax) {
    faults.ageMax = {
      es: 'La edad máxima no puede ser menor que la mínima.',
      en: 'The maximum age cannot be below the minimum.',
    };
  }
  if (radiusKm !== undefined || lat !== undefined || lng !== undefined || sort === 'nearest') {
    const noCentre = {
      es: 'Para buscar por distancia hacen falta lat y lng.',
      en: 'A search by distance needs both lat and lng.',
    };
    if (lat === undefined) faults.lat = noCentre;
    if (lng === undefined) faults.lng = noCentre;
    if (sort === 'nearest' && (faults.lat || faults.lng)) faults.sort = noCentre;
  }
  return faults;
}
