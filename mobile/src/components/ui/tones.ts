import { palette } from '../../theme';
import type { Ink } from './Text';

export const TONES = {
  neutral: { ink: 'muted', tint: palette.tile },
  accent: { ink: 'accentText', tint: palette.accentWash },
  success: { ink: 'success', tint: palette.successTint },
  warning: { ink: 'warning', tint: palette.warningTint },
  error: { ink: 'error', tint: palette.errorTint },
  info: { ink: 'info', tint: palette.infoTint },
} satisfies Record<string, { ink: Ink; tint: string }>;

export type Tone = keyof typeof TONES;
