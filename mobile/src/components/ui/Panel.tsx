import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../../theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props extends ComponentProps<typeof Column> {
  title?: string;
  /** Beside the title. */
  action?: ReactNode;
}

export function Panel({ title, action, children, style, ...props }: Props): ReactElement {
  return (
    <Column {...props} style={[styles.panel, style]}>
      {title && (
        <Row>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  title: { flex: 1 },
});
