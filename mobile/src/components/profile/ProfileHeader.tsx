import { branchOf } from '@cantera/domain/catalog/sports';
import type { ProfileDetails } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useCommonTexts } from '../../i18n/common';
import { useProfileTexts } from '../../i18n/profile';
import { useSportTexts } from '../../i18n/sport';
import { dotted } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AccountName } from './AccountName';
import { hasVitals } from './Vitals';

export function ProfileHeader({ profile }: { profile: ProfileDetails }): ReactElement {
  const t = useProfileTexts();
  const terms = useSportTexts();
  const common = useCommonTexts();
  const labels = useCatalog();
  const { age, verified, relocates } = profile;
  const available = profile.available && profile.accountType !== 'club';
  return (
    <>
      <Row gap="md">
        <Avatar account={profile} size={76} />
        <Column grow gap="xs">
          <AccountName account={profile} variant="title" whole />
          <Text variant="label" ink="accentText">
            {dotted(
              labels.occupation(profile),
              labels.position(profile.sport, profile.secondPositionCode, branchOf(profile)),
              labels.specialty(profile.specialty),
              age !== undefined && !hasVitals(profile) && terms('years', { count: age }),
            )}
          </Text>
          <Text variant="small" ink="muted">
            {dotted(`@${profile.username}`, labels.region(profile.region))}
          </Text>
        </Column>
      </Row>
      {(available || relocates || verified) && (
        <Row wrap>
          {available && <Tag tone="success" icon="flash" label={terms('available')} />}
          {relocates && <Tag label={t('wouldRelocate')} />}
          {verified && <Tag tone="info" icon="shield-checkmark" label={common('verified')} />}
        </Row>
      )}
    </>
  );
}
