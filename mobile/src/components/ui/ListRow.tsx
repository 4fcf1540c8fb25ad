import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Inside the tapped area, such as a time or a count. */
  trailing?: ReactNode;
  /** Outside the tapped area: a button of its own. */
  action?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  unread?: boolean;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  children,
  unread,
  destructive,
  onPress,
}: ListRowProps): ReactElement {
  const Body = onPress ? Touchable : View;
  return (
    <Row gap="none" style={[styles.row, unread && styles.unread]}>
      <Body {...(onPress && { onPress })} style={styles.body}>
        {icon ? <Icon name={icon} size={22} ink={destructive ? 'error' : 'accentText'} /> : leading}
        <Column grow gap="none" style={styles.lines}>
          {typeof title === 'string' ? (
            <Text variant="strong" ink={destructive ? 'error' : 'text'}>
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? (
            <Text variant="small" ink="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        {trailing}
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.hairline },
  unread: { backgroundColor: palette.panel, boxShadow: `inset 3px 0 0 ${palette.accent}` },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  lines: { gap: 2 },
  action: { paddingRight: space.md },
});
