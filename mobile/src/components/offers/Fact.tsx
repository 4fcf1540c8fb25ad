import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text, type Ink } from '../ui/Text';

interface Props {
  icon: IconName;
  text: string;
  ink?: Ink;
  lines?: number;
}

export function Fact({ icon, text, ink = 'muted', lines }: Props): ReactElement {
  return (
    <Row style={styles.shrink}>
      <Icon name={icon} size={16} ink={ink} />
      <Text variant="small" ink={ink} numberOfLines={lines} style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
