import { catalogLabels, type CatalogLabels } from '@cantera/domain/wording/catalog-labels';
import { useLocale } from './useLocale';

export const useCatalog = (): CatalogLabels => catalogLabels(useLocale());
