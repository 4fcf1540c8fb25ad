const controlsOf = (row: Element): HTMLElement[] => [...row.querySelectorAll<HTMLElement>('[tabindex="0"]')];

/** For a table: the up and down arrows move the focus to the same control of the next row. */
export const ROW_KEYS = {
  onKeyDown(event: KeyboardEvent): void {
    const step = { ArrowUp: -1, ArrowDown: 1 }[event.key];
    const control = event.target as HTMLElement;
    const row = control.closest('[role="row"]');
    if (!step || !row) return;
    const rows = [...(event.currentTarget as Element).querySelectorAll('[role="row"]')];
    const next = rows[rows.indexOf(row) + step];
    const controls = next ? controlsOf(next) : [];
    const target = controls[controlsOf(row).indexOf(control)] ?? controls.at(-1);
    if (!target) return;
    event.preventDefault();
    target.focus();
  },
};
