import type { AlertChange, HistoryAlert } from '@cantera/domain/history/replies';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useCloseAlert } from '../../hooks/useHistoryReview';
import { useEntryTexts } from '../../i18n/history-entry';
import { useReviewTexts } from '../../i18n/history-review';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { RowActions, useRowAction } from '../ui/RowActions';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AccountPanel } from './AccountPanel';
import { EntrySummary } from './EntrySummary';
import { FactChanges } from './FactChanges';
import { ShownInSteps } from './ShownInSteps';

function Change({ change: { before, after, at } }: { change: AlertChange }): ReactElement {
  const t = useReviewTexts();
  const fields = useEntryTexts();
  const dates = useDates();
  const only = before && after ? null : (before ?? after);
  return (
    <Column gap="sm">
      <Row>
        {only ? (
          <Tag tone={after ? 'success' : 'error'} label={t(after ? 'entryAdded' : 'entryDeleted')} />
        ) : (
          <Tag tone="warning" label={t('entryChanged')} />
        )}
        <Text variant="caption" ink="muted">
          {dates.ago(at)}
        </Text>
      </Row>
      {only ? (
        <EntrySummary entry={only} />
      ) : (
        <FactChanges left={before} right={after} titles={[fields('before'), fields('after')]} />
      )}
    </Column>
  );
}

export function AlertCard({ alert }: { alert: HistoryAlert }): ReactElement {
  const t = useReviewTexts();
  const close = useCloseAlert(alert);
  const { run, busy } = useRowAction();
  return (
    <AccountPanel card={alert.account} subtitle={`@${alert.account.username}`} onPress={undefined}>
      <ShownInSteps items={alert.changes} first={5}>
        {(changes) => changes.map((change, index) => <Change key={index} change={change} />)}
      </ShownInSteps>
      <RowActions>
        <Button
          compact
          variant="secondary"
          icon="checkmark"
          label={t('closeAlert')}
          busy={busy}
          onPress={() => run(() => close().then(() => ({ message: t('alertClosed') })))}
        />
      </RowActions>
    </AccountPanel>
  );
}
