import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { useAbout } from '../../hooks/useAbout';
import { useAuthTexts } from '../../i18n/auth';
import { useLegalTexts } from '../../i18n/legal';
import type { ScreenProps } from '../../navigation/types';

const SECTIONS = {
  terms: ['meetingPoint', 'account', 'minors', 'childSafety', 'conduct', 'plans'],
  privacy: ['stored', 'shown', 'links', 'place', 'minors', 'reports', 'deletion'],
} as const;

export default function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const t = useLegalTexts();
  const titles = useAuthTexts();
  const about = useAbout();
  // The parameter comes from a URL, so it can be anything.
  const page = route.params.page === 'privacy' ? 'privacy' : 'terms';
  return (
    <Screen scroll title={titles(page)}>
      {SECTIONS[page].map((section) => (
        <Panel key={section} gap="sm" title={t(section)}>
          {section === 'minors' && about.data && <Text>{t('minimumAge', about.data.minPlayerAge)}</Text>}
          <Text>{t(`${section}Text`)}</Text>
        </Panel>
      ))}
      <Panel gap="sm" title={t('contact')}>
        <Loaded query={about}>
          {({ contactEmail }) => (
            <Text selectable>
              {contactEmail ? t('contactText', { email: contactEmail }) : t('noContact')}
            </Text>
          )}
        </Loaded>
      </Panel>
    </Screen>
  );
}
