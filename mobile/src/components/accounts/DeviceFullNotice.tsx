import type { ReactElement } from 'react';
import { useSwitcherTexts } from '../../i18n/switcher';
import { MAX_SAVED_ACCOUNTS } from '../../store/accounts';
import { Notice } from '../ui/Notice';

export function DeviceFullNotice(): ReactElement {
  const t = useSwitcherTexts();
  return <Notice tone="warning" message={t('full', { max: MAX_SAVED_ACCOUNTS })} />;
}
