import type { HistoryEntry } from '@cantera/domain/history/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCareerTexts } from '../../i18n/career';
import { Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Emblem } from './Emblem';
import { EntrySummary } from './EntrySummary';
import { ShownInSteps } from './ShownInSteps';
import { isQualification } from '@cantera/domain/history/timeline-lines';

/** The licences and degrees among some entries. */
export function Qualifications({ entries }: { entries: HistoryEntry[] }): ReactElement | null {
  const t = useCareerTexts();
  const qualifications = entries.filter(isQualification);
  if (qualifications.length === 0) return null;
  return (
    <Panel title={t('qualifications')} gap="sm">
      <ShownInSteps items={qualifications} first={3}>
        {(shown) =>
          shown.map((entry) => (
            <Row key={entry.id} style={styles.row}>
              <Emblem entry={entry} size={36} />
              <EntrySummary compact entry={entry} />
            </Row>
          ))
        }
      </ShownInSteps>
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { gap: 12, alignItems: 'flex-start' } });
