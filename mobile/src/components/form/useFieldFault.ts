import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type TextInput, type View } from 'react-native';
import { fieldFaults } from '../../store/field-faults';
import { ScrollToContext } from '../ui/Scroller';
import { focusField } from './focus-field';

/** Gives the ref for a field's outer view, which lets a form that fails to save bring the field into sight. */
export function useFieldFault(
  label: string,
  error: string | undefined,
  input?: RefObject<TextInput | null>,
): RefObject<View | null> {
  const ref = useRef<View>(null);
  const navigation = use(NavigationContext);
  const scrollTo = use(ScrollToContext);
  useEffect(() => {
    const view = ref.current;
    if (!error || !view) return undefined;
    const fault = {
      view,
      isInFront: () => navigation?.isFocused() ?? true,
      reveal: () => {
        focusField(view, input?.current);
        scrollTo?.(view);
        AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
      },
    };
    fieldFaults.add(fault);
    return () => void fieldFaults.delete(fault);
  }, [label, error, input, navigation, scrollTo]);
  return ref;
}
