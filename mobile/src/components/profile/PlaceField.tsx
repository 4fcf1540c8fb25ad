import { roughPoint, type Point } from '@cantera/domain/geography/distance';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useProfileTexts } from '../../i18n/profile';
import { findDevice } from '../../services/location';
import { Field } from '../form/Field';
import { ElsewhereNotice } from '../map/ElsewhereNotice';
import { PlacePicker } from '../map/PlacePicker';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';

interface Props {
  value: Point | null;
  onChange: (place: Point | null) => void;
  /** Where the map starts. Without one, no map is offered. */
  region: string | null | undefined;
  withMap: boolean;
}

/** A rough place, from the device or from a tap on the map. The exact one never leaves the device. */
export function PlaceField({ value, onChange, region, withMap }: Props): ReactElement {
  const t = useProfileTexts();
  const [mapOpen, setMapOpen] = useState(false);
  const choose = (point: Point | null): void => {
    if (point) onChange(roughPoint(point));
  };
  const locate = useMutation({ mutationFn: () => findDevice('ask'), onSuccess: choose });
  return (
    <Field optional label={t('place')} hint={value ? undefined : t('placeHint')}>
      <Column gap="sm">
        {region && mapOpen ? (
          <PlacePicker key={region} region={region} value={value} onChange={choose} />
        ) : (
          <Button
            compact
            variant="outline"
            icon="navigate-outline"
            label={t('useLocation')}
            busy={locate.isPending}
            onPress={() => locate.mutate()}
          />
        )}
        {region && withMap && !mapOpen && (
          <Button
            compact
            variant="secondary"
            icon="map-outline"
            label={t('pickOnMap')}
            onPress={() => setMapOpen(true)}
          />
        )}
        {!value && locate.data === null && <Notice tone="warning" message={t('noLocation')} />}
        {value && <Notice tone="success" icon="location" message={t('placeSet')} />}
        {value && region && <ElsewhereNotice point={value} region={region} />}
        {value && <Button compact variant="ghost" label={t('removePlace')} onPress={() => onChange(null)} />}
      </Column>
    </Field>
  );
}
