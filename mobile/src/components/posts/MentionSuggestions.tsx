import type { Card } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { palette, radius, space } from '../../theme';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** One row, so that it fits between the text and an open keyboard. */
export function MentionSuggestions({
  cards,
  onChoose,
}: {
  cards: Card[];
  onChoose: (card: Card) => void;
}): ReactElement | null {
  if (cards.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {cards.map((card) => (
        <Touchable key={card.id} onPress={() => onChoose(card)} style={styles.suggestion}>
          <Avatar account={card} size={32} />
          <Column gap="none" style={styles.names}>
            <AccountName account={card} variant="label" />
            <Text variant="caption" ink="muted" numberOfLines={1}>{`@${card.username}`}</Text>
          </Column>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 6,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.tile,
  },
  names: { maxWidth: 180 },
});
