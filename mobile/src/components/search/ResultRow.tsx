import { branchOf } from '@cantera/domain/catalog/sports';
import type { Card } from '@cantera/domain/profiles/replies';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useMe } from '../../hooks/useMe';
import { useProfileTexts } from '../../i18n/profile';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';
import { space } from '../../theme';
import { dotted } from '../../utils/text';
import { CareerLine } from '../history/CareerLine';
import { AccountRow } from '../profile/AccountRow';
import { Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { PrivateNote } from '../watchlist/PrivateNote';
import { ProspectButtons } from '../watchlist/ProspectButtons';

interface Props {
  card: Card;
  /** What the search already asks for is not said again on each card. */
  showSport: boolean;
  showBranch: boolean;
}

/** Enough to choose by, without spending an open. */
export const ResultRow = memo(function ResultRow({ card, showSport, showBranch }: Props): ReactElement {
  const t = useSearchTexts();
  const terms = useSportTexts();
  const profileText = useProfileTexts();
  const labels = useCatalog();
  const isClub = useMe().accountType === 'club';
  const branch = branchOf(card);
  const secondPosition = labels.position(card.sport, card.secondPositionCode, branch);
  const facts = dotted(
    showSport && labels.sport(card.sport),
    labels.specialty(card.specialty),
    labels.category(card.sport, card.categoryCode),
    card.level && terms(card.level),
    showBranch && branch && terms(branch),
  );
  const build = dotted(
    card.heightCm ? profileText('centimetres', { count: card.heightCm }) : null,
    card.dominantSide && t(`side-${card.dominantSide}`),
    secondPosition && t('alsoPlays', { position: secondPosition.toLowerCase() }),
  );
  return (
    <AccountRow
      card={card}
      action={
        isClub && (
          <View style={styles.actions}>
            <ProspectButtons bare card={card} />
          </View>
        )
      }
    >
      {[facts, build].filter(Boolean).map((line) => (
        <Text key={line} variant="caption" ink="muted" numberOfLines={2}>
          {line}
        </Text>
      ))}
      <CareerLine card={card} />
      <PrivateNote card={card} />
      {(card.available || card.relocates) && (
        <Row wrap gap="xs" style={styles.tags}>
          {card.available && <Tag tone="success" label={terms('available')} />}
          {card.relocates && <Tag label={profileText('wouldRelocate')} />}
        </Row>
      )}
    </AccountRow>
  );
});

const styles = StyleSheet.create({
  tags: { paddingTop: 2 },
  actions: { marginRight: -space.sm, marginLeft: -space.md },
});
