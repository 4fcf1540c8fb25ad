import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { MapSources } from '../../components/map/MapSources';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { useSettingsTexts } from '../../i18n/settings';

export default function CreditsScreen(): ReactElement {
  const t = useSettingsTexts();
  return (
    <Screen scroll title={t('credits')}>
      <Panel>
        <MapSources />
      </Panel>
      <Panel>
        <Text variant="small">{t('creditInter')}</Text>
        <Text variant="small">{t('creditIcons')}</Text>
      </Panel>
    </Screen>
  );
}
