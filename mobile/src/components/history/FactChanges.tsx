import type { EntryFacts } from '@cantera/domain/history/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useEntryWording } from '../../hooks/useEntryWording';
import { useCareerTexts } from '../../i18n/career';
import { useEntryTexts } from '../../i18n/history-entry';
import { palette, radius } from '../../theme';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  /** Null for an entry that is deleted. */
  left: EntryFacts | null;
  right: EntryFacts | null;
  titles: [left: string, right: string];
}

/** Two versions of an entry side by side: its name and seasons, and whatever else differs. */
export function FactChanges({ left, right, titles }: Props): ReactElement {
  const t = useEntryTexts();
  const career = useCareerTexts();
  const labels = useCatalog();
  const wording = useEntryWording();

  const linkWord = (entry: EntryFacts, field: 'clubId' | 'spellId'): string => {
    if (!entry[field]) return t('no');
    return t(left?.[field] && left[field] !== entry[field] ? 'other' : 'yes');
  };
  const facts: [label: string, show: (entry: EntryFacts) => string | null | undefined][] = [
    [t('name'), ({ name }) => name],
    [t('seasons'), wording.seasons],
    [t('spellType'), ({ spellType }) => spellType && career(spellType)],
    [t('result'), ({ result }) => result && career(result)],
    [t('sport'), ({ sport }) => labels.sport(sport)],
    [t('category'), ({ sport, categoryCode }) => labels.category(sport, categoryCode)],
    [t('role'), ({ sport, role }) => wording.role(sport, role)],
    [t('federated'), ({ federated }) => t(federated ? 'yes' : 'no')],
    [t('link'), (entry) => linkWord(entry, 'clubId')],
    [t('spell'), (entry) => linkWord(entry, 'spellId')],
    [t('note'), ({ note }) => note],
  ];
  const rows = facts
    .map(([label, show]) => ({ label, show, differs: Boolean(left && right && show(left) !== show(right)) }))
    .filter(({ differs }, index) => differs || index < 2);

  const side = (entry: EntryFacts | null, title: string, ink: 'text' | 'accentText'): ReactElement => (
    <Column grow gap="sm" role="group" aria-label={title} style={styles.side}>
      <Text variant="tag" ink={ink}>
        {title}
      </Text>
      {entry ? (
        rows.map(({ label, show, differs }) => (
          <Column key={label} gap="none">
            <Text variant="caption" ink="muted">
              {label}
            </Text>
            <Text variant={differs ? 'label' : 'small'} ink={differs ? ink : 'muted'}>
              {show(entry) ?? '—'}
            </Text>
          </Column>
        ))
      ) : (
        <Text variant="label" ink="error">
          {t('deleted')}
        </Text>
      )}
    </Column>
  );
  return (
    <Row style={styles.sides}>
      {side(left, titles[0], 'text')}
      {side(right, titles[1], 'accentText')}
    </Row>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: { padding: 12, borderRadius: radius.md, backgroundColor: palette.panel },
});
