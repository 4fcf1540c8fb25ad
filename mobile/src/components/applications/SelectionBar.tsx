import type { Decision } from '@cantera/domain/applications/statuses';
import type { OfferSummary } from '@cantera/domain/offers/replies';
import type { ReceivedApplication } from '@cantera/domain/applications/replies';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Undo } from '../../hooks/useDecisions';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useCommonTexts } from '../../i18n/common';
import { useDecisionTexts } from '../../i18n/decisions';
import { flashMessage } from '../../store/overlays';
import { palette, space } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { Applicants } from './ApplicantChoice';
import { decisionsFor, useDecisionLabel } from './decision-labels';
import { DecisionSheet } from './DecisionSheet';

/** Decides all the chosen applicants at once. It shows while there are any. */
export function SelectionBar({
  offer,
  selection,
}: {
  offer: OfferSummary;
  selection: Applicants;
}): ReactElement {
  const t = useDecisionTexts();
  const common = useCommonTexts();
  const labelOf = useDecisionLabel();
  const showError = useErrorToast();
  // The sheet keeps the people that it names, whatever the list does meanwhile.
  const [asking, setAsking] = useState<{ decision: Decision; applications: ReceivedApplication[] }>();
  const { chosen, choose } = selection;
  const [first] = chosen;

  function announce(count: number, undo: Undo): void {
    choose([]);
    flashMessage({
      message: t('decided', { count }),
      action: undo && { label: common('undo'), onPress: () => void undo().catch(showError) },
    });
  }
  return (
    <>
      {first && (
        <Row wrap style={styles.bar}>
          <Row style={styles.count}>
            <IconButton icon="close" label={t('selectNone')} onPress={() => choose([])} />
            <Text variant="strong" aria-live="polite">
              {t('selected', { count: chosen.length })}
            </Text>
          </Row>
          {decisionsFor(first).map((decision) => (
            <Button
              key={decision}
              compact
              variant={decision === 'rejected' ? 'danger' : 'secondary'}
              label={labelOf(first.status, decision)}
              style={styles.button}
              onPress={() => setAsking({ decision, applications: chosen })}
            />
          ))}
        </Row>
      )}
      {asking && (
        <DecisionSheet
          {...asking}
          offer={offer}
          onDecided={(undo) => announce(asking.applications.length, undo)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: 12, backgroundColor: palette.raised },
  count: { flexGrow: 100, flexBasis: 190 },
  button: { flexGrow: 1 },
});
