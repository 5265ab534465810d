import type { ColorName } from '@/constants/colors';

export const toneColors = {
  primary: { background: 'primaryContainer', foreground: 'primaryText' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  outline: { background: 'surface', foreground: 'primaryText' },
  accent: { background: 'accent', foreground: 'onAccent' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof toneColors;
