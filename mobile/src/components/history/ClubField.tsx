import type { LinkedClub } from '@cantera/domain/history/replies';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useDebounced } from '../../hooks/useDebounced';
import { useEntryTexts } from '../../i18n/history-entry';
import { queryKeys } from '../../services/query-keys';
import { searchAccounts } from '../../services/search';
import { palette, radius } from '../../theme';
import { dotted } from '../../utils/text';
import type { FieldProps } from '../form/Field';
import { TextField } from '../form/TextField';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

const SHORTEST_SEARCH = 2;
const SUGGESTIONS_SHOWN = 3;

interface Props extends FieldProps {
  value: string;
  onChange: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  linked: LinkedClub | null;
  onLink: (club: LinkedClub | null) => void;
}

/** A name that can be typed freely, with the matching club accounts offered under it. */
export function ClubField({ linked, onLink, ...field }: Props): ReactElement {
  const t = useEntryTexts();
  const labels = useCatalog();
  const search = useDebounced(field.value.trim());
  const [focused, setFocused] = useState(false);
  const searching = !linked && focused && search.length >= SHORTEST_SEARCH;
  const { data } = useQuery({
    queryKey: queryKeys.clubSuggestions(search),
    queryFn: () => searchAccounts({ q: search, role: 'club' }),
    enabled: searching,
    placeholderData: keepPreviousData,
  });
  const clubs = searching ? (data?.items.slice(0, SUGGESTIONS_SHOWN) ?? []) : [];
  return (
    <Column gap="xs">
      {/* Suggestions stay after a blur, which on the web comes before the tap on one of them. */}
      <TextField {...field} autoCapitalize="words" autoCorrect={false} onFocus={() => setFocused(true)} />
      {(linked || clubs.length > 0) && (
        <View style={styles.clubs}>
          {linked && (
            <ListRow
              icon="link"
              title={<AccountName account={linked} />}
              subtitle={t('linked')}
              action={<IconButton bare icon="close" label={t('unlink')} onPress={() => onLink(null)} />}
            />
          )}
          {clubs.map((club) => (
            <ListRow
              key={club.id}
              leading={<Avatar account={club} size={36} />}
              title={<AccountName account={club} />}
              subtitle={dotted(labels.sport(club.sport), labels.region(club.region), `@${club.username}`)}
              trailing={<Icon name="link" ink="accentText" label={t('linkTo', { club: club.displayName })} />}
              onPress={() => onLink(club)}
            />
          ))}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  clubs: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: palette.panel },
});
