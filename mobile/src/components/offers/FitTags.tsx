import type { Fit, OfferSummary } from '@cantera/domain/offers/replies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useOfferTexts } from '../../i18n/offers';
import { Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';

/** What an offer asks for, each with a tick or a cross for one person. */
export function FitTags({ offer, fit }: { offer: OfferSummary; fit: Fit | null }): ReactElement {
  const t = useOfferTexts();
  const criteria = useOfferWording().criteria(offer);
  return (
    <Row wrap gap="xs">
      {criteria.map(({ name, value }) => {
        const met = name === 'specialty' ? undefined : fit?.[name];
        if (met === undefined) return <Tag key={name} label={value} />;
        return (
          <View key={name} accessible role="img" aria-label={`${value}: ${t(met ? 'met' : 'unmet')}`}>
            <Tag label={value} icon={met ? 'checkmark' : 'close'} tone={met ? 'success' : 'neutral'} />
          </View>
        );
      })}
    </Row>
  );
}
