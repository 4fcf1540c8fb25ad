import { useState, type ReactElement } from 'react';
import { useCommonTexts } from '../../i18n/common';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  /** False entries are left out. */
  actions: (MenuAction | false)[];
}

export function MenuSheet({ title, actions, onClose }: MenuProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet flush title={title} onClose={onClose}>
      {actions.map(
        (action) =>
          action && (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              destructive={action.destructive}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}

/** The "…" button and its sheet of actions. */
export function MenuButton({ bare, ...menu }: MenuProps & { bare?: boolean }): ReactElement {
  const t = useCommonTexts();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton bare={bare} icon="ellipsis-horizontal" label={t('more')} onPress={() => setOpen(true)} />
      {open && <MenuSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
