export const Colors = {
  header: '#0B4357',
  headerRaised: '#2F5F70',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B9D3DC',
  onHeaderPositive: '#8CE3B0',
  action: '#FFB23E',
  actionPressed: '#F09C17',
  text: '#10242C',
  textMuted: '#52646C',
  onStrong: '#FFFFFF',
  background: '#F3F6F7',
  surface: '#FFFFFF',
  surfacePressed: '#E8EDEF',
  border: '#DCE4E7',
  controlBorder: '#B4C2C8',
  inputBorder: '#7D8F97',
  backdrop: '#10242C',
  mediaBackground: '#000000',
  heat: '#C9450A',
  passed: '#14703F',
  passedSurface: '#E1F4E8',
  passedTrack: '#C3E8D1',
  failed: '#B3261E',
  failedSurface: '#FCE8E6',
  skipped: '#7A4E00',
  skippedSurface: '#FFF1D6',
  pending: '#44565E',
  pendingSurface: '#E8EDEF',
} as const;

export type Tone = 'positive' | 'negative' | 'warning' | 'neutral';

export const ToneColors: Record<Tone, {foreground: string; background: string}> = {
  positive: {foreground: Colors.passed, background: Colors.passedSurface},
  negative: {foreground: Colors.failed, background: Colors.failedSurface},
  warning: {foreground: Colors.skipped, background: Colors.skippedSurface},
  neutral: {foreground: Colors.pending, background: Colors.pendingSurface},
};
