import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { AccountRow } from '../../components/profile/AccountRow';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { useFollowList } from '../../hooks/useFollows';
import { usePostTexts } from '../../i18n/posts';
import type { ScreenProps } from '../../navigation/types';

export default function FollowListScreen({ route }: ScreenProps<'FollowList'>): ReactElement {
  const t = usePostTexts();
  const list = route.params.list === 'following' ? 'following' : 'followers';
  return (
    <Screen title={t(list)}>
      <PagedList
        query={useFollowList(route.params.userId, list)}
        renderItem={(card) => <AccountRow card={card} />}
        empty={
          <NothingHere
            icon="people-outline"
            title={t(list === 'followers' ? 'noFollowers' : 'noFollowing')}
          />
        }
      />
    </Screen>
  );
}
