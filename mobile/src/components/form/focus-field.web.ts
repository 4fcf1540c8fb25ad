const CONTROL = 'input, textarea, button, [tabindex="0"]';

export function focusField(view: HTMLElement): void {
  (view.querySelector<HTMLElement>(CONTROL) ?? view).focus();
}
