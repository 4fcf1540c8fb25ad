import type { Country, ProRole } from './enums';
import type { Region } from './regions';
import type { CatalogTerm, SportCatalog } from './sports';

export interface CatalogReply {
  sports: SportCatalog[];
  specialties: Record<ProRole, CatalogTerm[]>;
  regions: Region[];
}

/** The operator's settings that the app shows. */
export interface AboutReply {
  contactEmail: string | null;
  /** Where shared links start, such as `https://example.com`. */
  origin: string;
  minPlayerAge: Record<Country, number>;
}
