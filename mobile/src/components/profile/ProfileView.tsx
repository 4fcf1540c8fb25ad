import type { ProfilePage } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CareerOwner } from '../../hooks/useEntryWording';
import { useMe } from '../../hooks/useMe';
import { space } from '../../theme';
import { CareerGlance } from '../history/CareerGlance';
import { CareerSection } from '../history/CareerSection';
import { Qualifications } from '../history/Qualifications';
import { ClubOpenOffers } from '../offers/ClubOpenOffers';
import { OpensLeft } from '../plans/OpensLeft';
import { ProfilePosts } from '../posts/ProfilePosts';
import { BelowTheFold } from '../ui/BelowTheFold';
import { Column } from '../ui/Layout';
import { PrivateNote } from '../watchlist/PrivateNote';
import { LinkedText } from '../ui/LinkedText';
import { FollowCounts } from './FollowCounts';
import { OwnActions } from './OwnActions';
import { ProfileHeader } from './ProfileHeader';
import { SportFacts } from './SportFacts';
import { VisitorActions } from './VisitorActions';
import { Vitals } from './Vitals';

/** A whole profile, one's own or another's. All that a scout decides on comes before the bio, on the first screen. */
export function ProfileView({ profile }: { profile: ProfilePage }): ReactElement {
  const me = useMe();
  const { accountType, history, bio } = profile;
  const isPerson = accountType !== 'club';
  const header = (
    <Column style={styles.header}>
      <ProfileHeader profile={profile} />
      {isPerson && <Vitals profile={profile} />}
      {profile.id === me.id ? <OwnActions /> : <VisitorActions profile={profile} />}
      <PrivateNote card={profile} />
      {accountType === 'professional' && <Qualifications entries={history} />}
      {isPerson && <CareerGlance profile={profile} />}
      {isPerson && me.accountType === 'club' && <OpensLeft />}
      {bio && <LinkedText selectable text={bio} />}
      {!isPerson && me.accountType !== 'moderator' && <ClubOpenOffers clubId={profile.id} />}
      <BelowTheFold>
        <CareerSection profile={profile} />
        {accountType === 'player' && <Qualifications entries={history} />}
        <SportFacts profile={profile} />
        <FollowCounts profile={profile} />
      </BelowTheFold>
    </Column>
  );
  return <ProfilePosts profile={profile} header={<CareerOwner value={profile}>{header}</CareerOwner>} />;
}

const styles = StyleSheet.create({ header: { padding: space.md, paddingTop: space.sm, gap: 12 } });
