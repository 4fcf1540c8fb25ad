import type { OfferCard, Offer } from '@cantera/domain/offers/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useOfferTexts } from '../../i18n/offers';
import { useSportTexts } from '../../i18n/sport';
import { space } from '../../theme';
import { dotted } from '../../utils/text';
import { hasMap } from '../map/has-map';
import { MapFrame } from '../map/MapFrame';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { LinkedText } from '../ui/LinkedText';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Fact } from './Fact';

function Criteria({ offer }: { offer: OfferCard }): ReactElement {
  const t = useOfferTexts();
  const names = useSportTexts();
  const criteria = useOfferWording().criteria(offer);
  const ticks = Object.values(offer.fit ?? {});
  const met = ticks.filter(Boolean).length;
  const score = offer.fit && (
    <View>
      <Tag
        tone={met === ticks.length ? 'success' : 'neutral'}
        label={t('fitCount', { met, count: ticks.length })}
      />
    </View>
  );
  return (
    <Panel gap="sm" title={t('wanted')} action={score}>
      {criteria.map(({ name, value }) => {
        const isMet = name === 'specialty' ? undefined : offer.fit?.[name];
        return (
          <Row key={name}>
            <Text variant="small" ink="muted" style={styles.name}>
              {names(name)}
            </Text>
            <Text variant="label" style={styles.value}>
              {value}
            </Text>
            {isMet !== undefined && (
              <Icon
                name={isMet ? 'checkmark-circle' : 'close-circle-outline'}
                ink={isMet ? 'success' : 'muted'}
                label={t(isMet ? 'met' : 'unmet')}
              />
            )}
          </Row>
        );
      })}
    </Panel>
  );
}

interface Props {
  offer: OfferCard & Partial<Offer>;
  /** In place of the description, where the offer has not been opened. */
  children?: ReactNode;
}

export function OfferBody({ offer, children }: Props): ReactElement {
  const t = useOfferTexts();
  const navigation = useNavigation();
  const wording = useOfferWording();
  const regionName = useCatalog().region(offer.region) ?? '';
  const { id, club, region, lat, lng } = offer;
  return (
    <>
      <Column gap="sm">
        <Text variant="title" role="heading" aria-level={2}>
          {wording.title(offer)}
        </Text>
        <Touchable
          onPress={() => navigation.navigate('Profile', { username: club.username })}
          style={styles.club}
        >
          <Avatar account={club} size={40} />
          <AccountName account={club} whole />
          <Icon name="chevron-forward" size={16} ink="muted" />
        </Touchable>
        <Row wrap gap="none" style={styles.facts}>
          <Fact icon="location-outline" text={dotted(offer.place, regionName)} />
          <Fact icon="calendar-outline" text={wording.closing(offer)} />
        </Row>
      </Column>
      <Criteria offer={offer} />
      {children}
      {(['description', 'requirements', 'terms'] as const).map(
        (part) =>
          offer[part] && (
            <Panel key={part} gap="sm" title={t(part)}>
              <LinkedText selectable text={offer[part]} />
            </Panel>
          ),
      )}
      {hasMap() && (
        <MapFrame
          use="picture"
          label={`${t('place')}: ${regionName}`}
          area={{ region }}
          pins={[{ id, lat, lng, label: regionName }]}
          style={styles.map}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  club: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  facts: { columnGap: space.md, rowGap: space.xs },
  name: { width: '32%' },
  value: { flex: 1 },
  map: { height: 200 },
});
