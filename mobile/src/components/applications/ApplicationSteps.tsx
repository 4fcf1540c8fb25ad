import type { Application } from '@cantera/domain/applications/replies';
import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutcomeTexts } from '../../i18n/outcomes';
import { palette, radius } from '../../theme';
import { Column, Row } from '../ui/Layout';
import { Text, type Ink } from '../ui/Text';

type Step = ApplicationStatus | 'seen';

const END_INKS: Partial<Record<Step, Ink>> = { signed: 'success', rejected: 'error', withdrawn: 'muted' };

/** The steps taken, which end where the application stands, and those that may follow. */
function stepsOf({ status, seenAt, trial }: Application): [taken: Step[], ahead: Step[]] {
  const start: Step[] = seenAt ? ['submitted', 'seen'] : ['submitted'];
  switch (status) {
    case 'submitted':
      return [start, seenAt ? ['trial', 'signed'] : ['seen', 'trial', 'signed']];
    case 'shortlisted':
      return [
        ['submitted', status],
        ['trial', 'signed'],
      ];
    case 'trial':
      return [[...start, status], ['signed']];
    case 'signed':
      return [trial ? [...start, 'trial', status] : [...start, status], []];
    case 'rejected':
    case 'withdrawn':
      return [[...start, status], []];
  }
}

export function ApplicationSteps({ application }: { application: Application }): ReactElement {
  const t = useOutcomeTexts();
  const [taken, ahead] = stepsOf(application);
  const steps = [...taken, ...ahead];
  const present = taken.at(-1) ?? 'submitted';
  const ink = END_INKS[present] ?? 'accentText';
  const label = t('progress', { step: taken.length, steps: steps.length, name: t(`step-${present}`) });
  return (
    <Row accessible role="img" aria-label={label} gap="xs" style={styles.steps}>
      {steps.map((step) => (
        <Column key={step} gap="xs" style={styles.step}>
          <View style={[styles.bar, taken.includes(step) && { backgroundColor: palette[ink] }]} />
          <Text
            centered
            variant={step === present ? 'tag' : 'caption'}
            ink={step === present ? ink : 'muted'}
          >
            {t(`step-${step}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { alignItems: 'flex-start' },
  step: { flexGrow: 1, flexShrink: 1 },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: palette.outline },
});
