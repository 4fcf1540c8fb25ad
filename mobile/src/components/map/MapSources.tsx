import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useMapTexts } from '../../i18n/map';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** The credit that the licences of the bundled outlines and cities ask for. */
export function MapSources(): ReactElement {
  const t = useMapTexts();
  const showError = useErrorToast();
  return (
    <>
      <Text variant="small">{t('outlinesCredit')}</Text>
      <Text variant="small">{t('citiesCredit')}</Text>
      <Text variant="small">{t('mexicoCredit')}</Text>
      <Button
        compact
        role="link"
        variant="secondary"
        icon="open-outline"
        label={t('licence')}
        onPress={() => void openBrowserAsync(LICENCE_URL).catch(showError)}
      />
    </>
  );
}
