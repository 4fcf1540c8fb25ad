import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCommonTexts } from '../i18n/common';
import { askToConfirm } from '../store/overlays';

/** Asks before a screen with unsaved text is left. */
export function useLeaveGuard(unsaved: boolean): void {
  const t = useCommonTexts();
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('discardTitle'),
      hint: t('discardHint'),
      confirmLabel: t('discard'),
      destructive: true,
    };
    if (await askToConfirm(question)) navigation.dispatch(data.action);
  });
}
