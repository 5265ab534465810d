export const lightColors = {
  primary: '#2C7E88',
  onPrimary: '#FFFFFF',
  /** Links and text on `primaryContainer`, where `primary` is below 4.5:1 contrast. */
  primaryText: '#1B5E67',
  primaryContainer: '#E0F7FA',
  background: '#F7FBFC',
  surface: '#FFFFFF',
  surfaceMuted: '#ECF2F3',
  inverseSurface: '#0E3B41',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#BFDDE1',
  onInverseError: '#FFB4AB',
  accent: '#DCF247',
  onAccent: '#0E3B41',
  text: '#11282C',
  textSecondary: '#566B70',
  textDisabled: '#87989C',
  outline: '#DDE8EA',
  outlineStrong: '#7C9296',
  warning: '#8A4B00',
  warningContainer: '#FFF1D6',
  success: '#17693F',
  successContainer: '#E2F5E9',
  error: '#B3261E',
  errorContainer: '#FDECEA',
  formHeader: '#2C7E88',
  formHeaderControl: 'rgba(255, 255, 255, 0.16)',
  court: '#2C7E88',
  onCourt: '#FFFFFF',
  courtLine: 'rgba(255, 255, 255, 0.6)',
  scrim: 'rgba(6, 24, 27, 0.5)',
  shadow: 'rgba(14, 59, 65, 0.08)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#6FD0DB',
  onPrimary: '#06282C',
  primaryText: '#8FDDE6',
  primaryContainer: '#12363B',
  background: '#0A1719',
  surface: '#12262A',
  surfaceMuted: '#1C3236',
  inverseSurface: '#14484F',
  text: '#EAF5F6',
  textSecondary: '#9DB4B8',
  textDisabled: '#688084',
  outline: '#24403F',
  outlineStrong: '#688084',
  warning: '#FFD08A',
  warningContainer: '#3F2E10',
  success: '#8FE0B0',
  successContainer: '#133A28',
  error: '#FFB4AB',
  errorContainer: '#46201D',
  formHeader: '#14484F',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.24)',
};

/** Avatar fills are the same in both themes and always take `onAccent` text. */
export const avatarColors = ['#FFDDB0', '#C8EDCB', '#D9D2FA', '#BDE7EE', '#F9D0D8'] as const;

export type CourtPalette = { surround: string; court: string; kitchen: string };

export const courtPalettes: [CourtPalette, ...CourtPalette[]] = [
  { surround: '#0E3B41', court: '#2C7E88', kitchen: '#5698A0' },
  { surround: '#2F6B45', court: '#3A6DB5', kitchen: '#618AC4' },
  { surround: '#8F4A38', court: '#2C7E88', kitchen: '#5698A0' },
  { surround: '#1D2F55', court: '#3F7FC1', kitchen: '#6599CD' },
  { surround: '#3C2F63', court: '#3B8A63', kitchen: '#62A182' },
  { surround: '#5E9B6B', court: '#17565F', kitchen: '#45787F' },
  { surround: '#2C7E88', court: '#1D3F73', kitchen: '#4A658F' },
  { surround: '#2B3A42', court: '#6B5CA5', kitchen: '#897DB7' },
  { surround: '#B98A55', court: '#2F6B45', kitchen: '#59896A' },
];

export const emptyCourtPalettes = {
  light: { surround: '#D5F1F5', court: '#8CCAD2', kitchen: '#A5D5DB' },
  dark: { surround: '#12363B', court: '#22626A', kitchen: '#37737A' },
} as const satisfies Record<string, CourtPalette>;
