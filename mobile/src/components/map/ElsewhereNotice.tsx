import { regionOf } from '@cantera/domain/catalog/regions';
import type { Point } from '@cantera/domain/geography/distance';
import type { ReactElement } from 'react';
import { usePlace } from '../../hooks/usePlace';
import { useMapTexts } from '../../i18n/map';
import { Notice } from '../ui/Notice';

/** Warns of a place that lies outside the region chosen beside it. Both are kept: either may be the right one. */
export function ElsewhereNotice({ point, region }: { point: Point; region: string }): ReactElement | null {
  const t = useMapTexts();
  const found = usePlace(point)?.region;
  if (!found || found === region) return null;
  return (
    <Notice
      announced
      tone="warning"
      message={t('elsewhere', { found: regionOf(found).name, chosen: regionOf(region).name })}
    />
  );
}
