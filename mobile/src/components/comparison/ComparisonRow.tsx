import type { Fit } from '@cantera/domain/offers/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useCareerTexts } from '../../i18n/career';
import { useSportTexts } from '../../i18n/sport';
import { palette, space, TOUCH_TARGET } from '../../theme';
import { dotted } from '../../utils/text';
import { MARKS } from '../history/Marks';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { columns, FACTS, type Fact } from './columns';

/** In a narrower window the name needs that room. */
const AVATARS_FROM = 1100;
const AVATAR_ROOM = 36 + space.sm;

interface Props {
  card: Card;
  /** An applicant's row has a fit and a checkbox. */
  applicant?: { fit: Fit; choice: ReactNode; isChosen: boolean };
  /** A short line under the name. */
  remark?: string;
  actions?: ReactNode;
  /** The room that the table keeps for them, in buttons. */
  actionCount: number;
  /** Notes and results, on a line of their own. */
  children?: ReactNode;
}

function CareerMarks({ card: { career } }: { card: Card }): ReactElement {
  const t = useCareerTexts();
  const marks = (['federated', 'confirmed'] as const).filter((mark) => career?.[mark]);
  return (
    <Row gap="xs">
      {marks.map((mark) => (
        <Icon key={mark} name={MARKS[mark].icon} size={18} ink={MARKS[mark].ink} label={t(mark)} />
      ))}
      {marks.length === 0 && <Value />}
    </Row>
  );
}

function Value({ text }: { text?: string | number | null | false }): ReactElement {
  return (
    <Text variant="small" ink={text ? 'text' : 'muted'} numberOfLines={2}>
      {text || '–'}
    </Text>
  );
}

function FitCount({ fit }: { fit: Fit }): ReactElement {
  const ticks = Object.values(fit);
  return (
    <Text variant="label" ink={ticks.every(Boolean) ? 'success' : 'text'}>
      {ticks.filter(Boolean).length}/{ticks.length}
    </Text>
  );
}

export function ComparisonRow({
  card,
  applicant,
  remark,
  actions,
  actionCount,
  children,
}: Props): ReactElement {
  const t = useSportTexts();
  const labels = useCatalog();
  const navigation = useNavigation();
  const hasAvatar = useWindowDimensions().width >= AVATARS_FROM;
  const { career, distanceKm } = card;
  const indent = (applicant ? TOUCH_TARGET + space.xs : 0) + (hasAvatar ? AVATAR_ROOM : 0);
  const cells: Record<Fact, ReactElement | undefined> = {
    fit: applicant && <FitCount fit={applicant.fit} />,
    age: <Value text={card.age} />,
    height: <Value text={card.heightCm && `${card.heightCm} cm`} />,
    side: <Value text={card.dominantSide && t(card.dominantSide)} />,
    lastClub: <Value text={career?.currentClub ?? career?.lastClub} />,
    marks: <CareerMarks card={card} />,
    distance: <Value text={distanceKm !== undefined && `${distanceKm} km`} />,
  };
  return (
    <View role="row" style={[columns.row, applicant?.isChosen && styles.chosen]}>
      {applicant && (
        <View role="cell" style={columns.choice}>
          {applicant.choice}
        </View>
      )}
      <View role="rowheader" style={columns.name}>
        <Touchable
          style={styles.person}
          onPress={() => navigation.navigate('Profile', { username: card.username })}
        >
          {hasAvatar && <Avatar account={card} size={36} />}
          <Column grow gap="none">
            <AccountName account={card} variant="label" />
            <Text variant="caption" ink="muted" numberOfLines={1}>
              {dotted(
                labels.occupation(card),
                labels.category(card.sport, card.categoryCode),
                labels.region(card.region),
              )}
            </Text>
            {remark && (
              <Text variant="caption" ink="warning" numberOfLines={1}>
                {remark}
              </Text>
            )}
          </Column>
        </Touchable>
      </View>
      {FACTS.map(
        (fact) =>
          cells[fact] && (
            <View key={fact} role="cell" style={columns[fact]}>
              {cells[fact]}
            </View>
          ),
      )}
      <Row role="cell" gap="none" style={{ width: actionCount * TOUCH_TARGET }}>
        {actions}
      </Row>
      {children && (
        <Column role="cell" gap="xs" style={[columns.below, styles.below, { paddingLeft: indent }]}>
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chosen: { backgroundColor: palette.accentWash },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
  below: { paddingBottom: space.sm },
});
