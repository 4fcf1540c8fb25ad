import type { CareerSummary, EntryFacts, HistoryEntry } from '@cantera/domain/history/replies';
import { marksOf } from '@cantera/domain/wording/entry-wording';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useCareerTexts } from '../../i18n/career';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text, type Ink } from '../ui/Text';

export const MARKS = {
  declared: { icon: 'person-outline', ink: 'muted' },
  federated: { icon: 'id-card-outline', ink: 'info' },
  confirmed: { icon: 'shield-checkmark', ink: 'success' },
  pending: { icon: 'time-outline', ink: 'warning' },
  declined: { icon: 'close-circle-outline', ink: 'error' },
} satisfies Record<string, { icon: IconName; ink: Ink }>;

export type ShownEntry = EntryFacts & Partial<HistoryEntry>;

function Mark({ mark, label }: { mark: keyof typeof MARKS; label: string }): ReactElement {
  const { icon, ink } = MARKS[mark];
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={14} ink={ink} />
      <Text variant="tag" ink={ink} style={styles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

/** Only the owner sees that a request waits or was declined. */
export function Marks({ entry, own }: { entry: ShownEntry; own?: boolean }): ReactElement {
  const t = useCareerTexts();
  const locale = useLocale();
  const { confirmation } = entry;
  return (
    <Row wrap gap="none" style={styles.marks}>
      {marksOf(entry, locale).map(({ kind, label }) => (
        <Mark key={kind} mark={kind} label={label} />
      ))}
      {own && (confirmation === 'pending' || confirmation === 'declined') && (
        <Mark mark={confirmation} label={t(confirmation)} />
      )}
    </Row>
  );
}

export function CareerMarks({ career: { confirmed, federated } }: { career: CareerSummary }): ReactElement {
  const t = useCareerTexts();
  return (
    <Row wrap gap="none" style={styles.marks}>
      {confirmed && <Mark mark="confirmed" label={t('someConfirmed')} />}
      {federated && <Mark mark="federated" label={t('someFederated')} />}
      {!confirmed && !federated && <Mark mark="declared" label={t('declared')} />}
    </Row>
  );
}

export function MarksLegend(): ReactElement {
  const t = useCareerTexts();
  return (
    <Column gap="xs">
      {(['declared', 'federated', 'confirmed'] as const).map((mark) => (
        <Row key={mark} gap="xs" style={styles.meaning}>
          <Icon name={MARKS[mark].icon} size={14} ink={MARKS[mark].ink} />
          <Text variant="caption" ink="muted" style={styles.shrink}>
            <Text variant="tag" ink={MARKS[mark].ink}>{`${t(mark)}. `}</Text>
            {t(`${mark}Meaning`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  marks: { columnGap: 12, rowGap: 2, paddingTop: 2 },
  meaning: { alignItems: 'flex-start' },
  shrink: { flexShrink: 1 },
});
