import type { Writing } from '@cantera/domain/posts/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useMe } from '../../hooks/useMe';
import { useCommonTexts } from '../../i18n/common';
import { usePostTexts } from '../../i18n/posts';
import { askToConfirm } from '../../store/overlays';
import { space } from '../../theme';
import { dotted } from '../../utils/text';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { MenuButton, type MenuAction } from '../ui/MenuButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  kind: 'post' | 'comment';
  writing: Writing;
  edited?: boolean;
  onEdit?: () => void;
  /** Someone else's comment, under the reader's post. */
  onOwnPost?: boolean;
  onDelete: () => void;
}

/** Who wrote a post or a comment and when, with what the reader can do about it. */
export function Byline({
  kind,
  writing,
  edited = false,
  onOwnPost = false,
  onEdit,
  onDelete,
}: Props): ReactElement {
  const t = usePostTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const me = useMe();
  const { ago } = useDates();
  const { author } = writing;

  const confirmDelete = async (): Promise<void> => {
    const title = t(kind === 'post' ? 'deletePost' : 'deleteComment');
    if (
      await askToConfirm({ title, hint: t('deleteHint'), confirmLabel: common('delete'), destructive: true })
    )
      onDelete();
  };
  const report = (): void => navigation.navigate('Report', { targetType: kind, targetId: writing.id });
  const own = author.id === me.id;
  const actions: (MenuAction | false)[] = [
    own && onEdit !== undefined && { label: common('edit'), icon: 'create-outline', onPress: onEdit },
    !own && { label: t('report'), icon: 'flag-outline', onPress: report },
    (own || onOwnPost) && {
      label: common('delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => void confirmDelete(),
    },
  ];

  return (
    <Row gap="none">
      <Touchable
        style={styles.author}
        onPress={() => navigation.navigate('Profile', { username: author.username })}
      >
        <Avatar account={author} size={kind === 'post' ? 44 : 36} />
        <Column grow gap="none">
          <AccountName account={author} variant={kind === 'post' ? 'strong' : 'label'} />
          <Text variant="caption" ink="muted">
            {dotted(`@${author.username}`, ago(writing.createdAt), edited && t('edited'))}
          </Text>
        </Column>
      </Touchable>
      {me.accountType !== 'moderator' && (
        <Column style={styles.menu}>
          <MenuButton bare title={t(kind)} actions={actions} />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  menu: { marginRight: -space.sm },
});
