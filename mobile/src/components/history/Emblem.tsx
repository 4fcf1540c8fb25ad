import type { TrophyResult } from '@cantera/domain/history/enums';
import type { EntryFacts } from '@cantera/domain/history/replies';
import { isCurrentOn } from '@cantera/domain/history/seasons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceDate } from '../../utils/plain-date';
import { initialsOf } from '../../utils/text';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TONES, type Tone } from '../ui/tones';

const EMBLEMS: Record<TrophyResult | 'loan' | 'selection' | 'qualification' | 'stats', [IconName, Tone]> = {
  champion: ['trophy', 'warning'],
  runner_up: ['medal', 'neutral'],
  third: ['medal-outline', 'accent'],
  promotion: ['trending-up', 'accent'],
  individual: ['star', 'warning'],
  loan: ['swap-horizontal', 'neutral'],
  selection: ['flag', 'info'],
  qualification: ['school', 'info'],
  stats: ['stats-chart', 'neutral'],
};

/** A crest with a club's initials, or the icon of any other entry. Without an entry it stands for stats. */
export function Emblem({ entry, size = 40 }: { entry?: EntryFacts; size?: number }): ReactElement {
  const type = entry?.result ?? entry?.spellType ?? (entry ? 'qualification' : 'stats');
  const isCurrent = entry && isCurrentOn(deviceDate(), entry);
  const [icon, tone]: [IconName | null, Tone] =
    type === 'team' ? [null, isCurrent ? 'accent' : 'neutral'] : EMBLEMS[type];
  const { ink, tint } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * (entry?.kind === 'trophy' ? 0.5 : 0.28) };
  return (
    <View aria-hidden style={[styles.emblem, shape, { backgroundColor: tint }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} ink={ink} />
      ) : (
        <Text variant="label" ink={isCurrent ? ink : 'text'} allowFontScaling={false}>
          {initialsOf(entry?.name ?? '')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: 'center', justifyContent: 'center' } });
