import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTexts } from '../../i18n/common';
import { signalOutcome } from '../../services/haptics';
import { flashMessage, useOverlays, type Toast } from '../../store/overlays';
import { centredColumn, palette, radius, space } from '../../theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const BRIEF_MS = 3000;
const LONG_MS = 7000;
/** Clear of the tab bar and of a screen's footer. */
const TOAST_LIFT = 88;

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { message, tone = 'success', action } = toast;
  useEffect(() => {
    signalOutcome(tone);
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => flashMessage(null), toast.action || tone === 'error' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast, tone, message]);

  return (
    <Row
      role="alert"
      style={[styles.toast, { marginBottom: bottom + TOAST_LIFT, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Icon name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'} ink={tone} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="ghost"
          label={action.label}
          onPress={() => {
            flashMessage(null);
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

/** Draws what `flashMessage` and `askToConfirm` ask for. */
export function Overlays(): ReactElement {
  const t = useCommonTexts();
  const { toast, question } = useOverlays();
  return (
    <>
      {/* Always mounted, so that it knows of a keyboard that opened before the toast. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.toastLayer]}>
        <View style={styles.toastColumn}>{toast && <ToastBar toast={toast} />}</View>
      </KeyboardAvoidingView>
      {question && (
        <Sheet title={question.title} onClose={() => question.answer(false)}>
          {question.hint && <Text ink="muted">{question.hint}</Text>}
          <Row>
            <Button grow variant="secondary" label={t('cancel')} onPress={() => question.answer(false)} />
            <Button
              grow
              variant={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => question.answer(true)}
            />
          </Row>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toastLayer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toastColumn: { ...centredColumn, pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: space.md,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  message: { flex: 1, paddingVertical: 14 },
});
