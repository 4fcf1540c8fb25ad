import { regionOf } from '@cantera/domain/catalog/regions';
import { TZDate } from '@date-fns/tz';
import { placeColumnsOf } from '../common/nearby';
import type { OfferRecord } from './entities/offer.entity';

type Sources = Pick<OfferRecord, 'status' | 'closesAt' | 'region' | 'lat' | 'lng'>;
type Derived = Pick<OfferRecord, 'endsAt' | 'cell' | 'x' | 'y' | 'z'>;

export function endOfLastDay({ closesAt, region }: Pick<Sources, 'closesAt' | 'region'>): number {
  const [year, month, day] = closesAt.split('-').map(Number) as [number, number, number];
  return new TZDate(year, month - 1, day + 1, regionOf(region).timeZone).getTime();
}

/** The columns that follow from the others. Write them whenever those change. */
export function derivedColumnsOf(offer: Sources): Derived {
  const { cell, ...vector } = placeColumnsOf(offer);
  return { endsAt: endOfLastDay(offer), cell: offer.status === 'open' ? cell : null, ...vector };
}
