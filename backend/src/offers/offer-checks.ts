import { regionOf } from '@cantera/domain/catalog/regions';
import { REGION_OUTLINES } from '@cantera/domain/geography/outlines';
import type { FieldFaults } from '@cantera/domain/input/check';
import type { OfferInput } from '@cantera/domain/offers/inputs';
import { PIN_SLACK_KM } from '@cantera/domain/offers/limits';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import { endOfLastDay } from './derived-columns';

export function pinFaults({ region, lat, lng }: OfferInput): FieldFaults {
  const outline = REGION_OUTLINES.features.find(({ properties }) => properties.code === region);
  // The distance is negative inside the outline.
  if (outline && pointToPolygonDistance([lng, lat], outline, { units: 'kilometers' }) <= PIN_SLACK_KM)
    return {};
  const { name } = regionOf(region);
  return {
    lat: {
      es: `El lugar está a más de ${PIN_SLACK_KM} km de ${name}. Elige otro punto u otra zona.`,
      en: `The place is more than ${PIN_SLACK_KM} km outside ${name}. Choose another point or region.`,
    },
  };
}

export function lastDayFaults(offer: OfferInput, now: number): FieldFaults {
  if (endOfLastDay(offer) > now) return {};
  return {
    closesAt: {
      es: 'La fecha de cierre ya pasó. Elige hoy o un día posterior.',
      en: 'The closing date has passed. Choose today or a later day.',
    },
  };
}
