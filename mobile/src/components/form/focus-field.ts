import { AccessibilityInfo, type TextInput, type View } from 'react-native';

export function focusField(view: View, input: TextInput | null | undefined): void {
  if (input) input.focus();
  else AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
