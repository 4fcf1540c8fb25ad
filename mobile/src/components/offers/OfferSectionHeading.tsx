import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOfferTexts } from '../../i18n/offers';
import type { ListedOffer } from '../../services/offer-sections';
import { space } from '../../theme';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  section: NonNullable<ListedOffer['heads']>;
  startsList: boolean;
}

export function OfferSectionHeading({ section, startsList }: Props): ReactElement {
  const t = useOfferTexts();
  return (
    <Column style={[styles.heading, !startsList && styles.apart]}>
      {section === 'notForMe' && startsList && (
        <Notice icon="notifications-outline" message={t('noneForMe')} />
      )}
      <Column gap="none">
        <Text variant="heading" role="heading" aria-level={2}>
          {t(section)}
        </Text>
        <Text variant="caption" ink="muted">
          {t(`${section}Hint`)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: 12 }, apart: { paddingTop: space.md } });
