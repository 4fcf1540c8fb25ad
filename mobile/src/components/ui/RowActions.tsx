import { use, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useCommonTexts } from '../../i18n/common';
import { signalOutcome } from '../../services/haptics';
import { TOUCH_TARGET } from '../../theme';
import { Button } from './Button';
import { RowContext, type RowHold, type RowResult } from './held-rows';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

function useRowHold(): RowHold {
  const row = use(RowContext);
  if (!row) throw new Error('A row action needs a PagedList around it');
  return row;
}

interface RowAction {
  busy: boolean;
  /** Holds the row in place, and shows the result in its `RowActions`. A failure is shown, and lets the row go. */
  run: (action: () => Promise<RowResult>) => void;
}

/** For an action that takes a row out of its `PagedList`. */
export function useRowAction(): RowAction {
  const { busy = false, hold } = useRowHold();
  const showError = useErrorToast();
  async function run(action: () => Promise<RowResult>): Promise<void> {
    hold({ busy: true });
    try {
      const result = await action();
      hold({ result });
      signalOutcome('success');
      AccessibilityInfo.announceForAccessibility(result.message);
    } catch (error) {
      hold(null);
      showError(error);
    }
  }
  return { busy, run: (action) => void (busy || run(action)) };
}

/** A row's buttons, which give way to the result of `useRowAction` and its Undo. */
export function RowActions({ children }: { children: ReactNode }): ReactElement {
  const t = useCommonTexts();
  const showError = useErrorToast();
  const { busy, result, hold } = useRowHold();
  if (!result) return <>{children}</>;

  const undo = (): void => {
    hold({ busy: true, result });
    result.undo?.().then(
      () => hold({}),
      (error: unknown) => {
        hold({ result });
        showError(error);
      },
    );
  };
  return (
    <Row style={styles.result}>
      <Icon name="checkmark-circle" ink="success" />
      <Text role="alert" variant="label" style={styles.message}>
        {result.message}
      </Text>
      {result.undo && <Button compact variant="ghost" label={t('undo')} busy={busy} onPress={undo} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  result: { minHeight: TOUCH_TARGET },
  message: { flexGrow: 1, flexShrink: 1 },
});
