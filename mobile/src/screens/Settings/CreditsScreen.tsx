import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useSettingsTexts } from '../../i18n/settings';

const CC_BY = 'https://creativecommons.org/licenses/by/4.0/';

export default function CreditsScreen(): ReactElement {
  const t = useSettingsTexts();
  const showError = useErrorToast();
  return (
    <Screen scroll title={t('credits')}>
      <Panel>
        <Text variant="small">{t('creditSpain')}</Text>
        <Text variant="small">{t('creditCities')}</Text>
        <Button
          compact
          role="link"
          variant="secondary"
          icon="open-outline"
          label={t('licenceLink')}
          onPress={() => void openBrowserAsync(CC_BY).catch(showError)}
        />
      </Panel>
      <Panel>
        <Text variant="small">{t('creditMexico')}</Text>
        <Text variant="small">{t('creditInter')}</Text>
        <Text variant="small">{t('creditIcons')}</Text>
      </Panel>
    </Screen>
  );
}
