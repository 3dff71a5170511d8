/** The header is dark in both themes, so the colours on it are shared. */
const headerColors = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D8E8C4',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  logo: '#EBC877',
};

export const lightColors = {
  ...headerColors,
  headerStart: '#1E3A18',
  headerEnd: '#33592A',
  primary: '#3F7330',
  onPrimary: '#FFFFFF',
  background: '#F5F8EC',
  surface: '#FFFFFF',
  tint: '#EDF3DF',
  border: '#E0E9CB',
  text: '#1B2412',
  textSecondary: '#58684A',
  up: '#1B7343',
  upTint: '#E1F3E7',
  down: '#B3382A',
  downTint: '#FBE8E4',
  accent: '#8F5B0B',
  accentTint: '#FBF0D7',
  unread: '#C98410',
  series: ['#3F7330', '#B26A00', '#2563A8', '#A23B72', '#0F7F86', '#5B5F66'],
  selectedSegment: '#FFFFFF',
  switchTrack: '#88967A',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(14, 20, 11, 0.5)',
};

export const darkColors = {
  ...headerColors,
  headerStart: '#14240F',
  headerEnd: '#1F3819',
  primary: '#93C97C',
  onPrimary: '#10200B',
  background: '#0E140B',
  surface: '#182114',
  tint: '#222E1C',
  border: '#2B3924',
  text: '#EDF3E4',
  textSecondary: '#A2B294',
  up: '#6FD39A',
  upTint: '#173323',
  down: '#F59484',
  downTint: '#3B1E19',
  accent: '#E9B95A',
  accentTint: '#382B10',
  unread: '#E9B95A',
  series: ['#93C97C', '#E9B95A', '#7FB2F0', '#EE93C0', '#5FD0D0', '#C3C8CF'],
  selectedSegment: '#3B4E31',
  switchTrack: '#647558',
  switchThumb: '#EDF3E4',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

const TONE_COLOR_NAMES = {
  neutral: ['textSecondary', 'tint'],
  primary: ['primary', 'tint'],
  up: ['up', 'upTint'],
  down: ['down', 'downTint'],
  accent: ['accent', 'accentTint'],
};

/** Returns the text and fill colours of a tinted element. */
export const getToneColors = (colors, tone) => {
  const [foreground, background] = TONE_COLOR_NAMES[tone];
  return { foreground: colors[foreground], background: colors[background] };
};
