import { regionOf } from '@cantera/domain/catalog/regions';
import { TZDate } from '@date-fns/tz';
import type { OfferRecord } from './entities/offer.entity';

type Sources = Pick<OfferRecord, 'closesAt' | 'region' | 'lat' | 'lng'>;
type Derived = Pick<OfferRecord, 'endsAt'>;

/** The columns that follow from the others. Write them whenever those change. */
export function derivedColumnsOf({ closesAt, region }: Sources): Derived {
  const [year, month, day] = closesAt.split('-').map(Number) as [number, number, number];
  return { endsAt: new TZDate(year, month - 1, day + 1, regionOf(region).timeZone).getTime() };
}
