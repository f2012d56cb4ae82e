const sharedColors = {
  onGradient: '#FFFFFF',
  headerControl: 'rgba(16,12,64,0.26)',
  headerTrack: 'rgba(255,255,255,0.3)',
  scrim: 'rgba(15,16,32,0.58)',
};

export const lightColors = {
  ...sharedColors,
  background: '#F4F5FB',
  surface: '#FFFFFF',
  surfaceVariant: '#EFF0F9',
  text: '#1B1E36',
  textSecondary: '#585E7A',
  primary: '#4B4FD0',
  primaryContainer: '#E9E9FC',
  onPrimary: '#FFFFFF',
  gradientStart: '#4553D2',
  gradientEnd: '#6A3A9E',
  onGradientSecondary: '#E9E7FF',
  outline: '#858BA6',
  divider: '#E2E4F0',
  inverseSurface: '#23264A',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#A9AEFF',
  personOwner: '#8733C2',
  personOwnerContainer: '#F4EAFC',
  personSpouse: '#066B8C',
  personSpouseContainer: '#DFF3F9',
  onPerson: '#FFFFFF',
  signalGreen: '#12733F',
  signalGreenContainer: '#DDF4E6',
  signalYellow: '#845400',
  signalYellowContainer: '#FFEFC2',
  signalRed: '#B4232C',
  signalRedContainer: '#FDE4E3',
  chartPrimary: '#4B4FD0',
  chartFill: '#4B4FD0',
  chartBaseline: '#747A96',
  chartWarning: '#C28400',
  seriesSalary: '#8A90AA',
  seriesSocialSecurity: '#2A2C78',
  seriesTraditional: '#7A80F0',
  seriesTaxable: '#DB7426',
  seriesRoth: '#D1478C',
  seriesOtherIncome: '#14968A',
  seriesCash: '#8A6D1B',
};

export const darkColors = {
  ...sharedColors,
  background: '#0F1020',
  surface: '#1B1D33',
  surfaceVariant: '#282B47',
  text: '#F2F3FC',
  textSecondary: '#AEB3CF',
  primary: '#A9AEFF',
  primaryContainer: '#2D2F63',
  onPrimary: '#16174A',
  gradientStart: '#2C3496',
  gradientEnd: '#4A2675',
  onGradientSecondary: '#DAD8F8',
  outline: '#757B9E',
  divider: '#313554',
  inverseSurface: '#E8E9FA',
  onInverseSurface: '#1B1E36',
  inversePrimary: '#4B4FD0',
  personOwner: '#D5A8FF',
  personOwnerContainer: '#38255A',
  personSpouse: '#5FD6E0',
  personSpouseContainer: '#123B47',
  onPerson: '#14152B',
  signalGreen: '#6EDC9F',
  signalGreenContainer: '#153C2C',
  signalYellow: '#F7CB5C',
  signalYellowContainer: '#41330F',
  signalRed: '#FF9D9A',
  signalRedContainer: '#4B1F27',
  chartPrimary: '#A9AEFF',
  chartFill: '#6F76FF',
  chartBaseline: '#8E94B3',
  chartWarning: '#F7CB5C',
  seriesSalary: '#757B9E',
  seriesSocialSecurity: '#D5D7FF',
  seriesTraditional: '#7A80F0',
  seriesTaxable: '#F5A265',
  seriesRoth: '#F283B8',
  seriesOtherIncome: '#4FD1BE',
  seriesCash: '#E3D27A',
};

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  titleLarge: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  titleMedium: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  titleSmall: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: -0.15 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.15 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  labelSmall: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = {
  field: 12,
  button: 14,
  panel: 16,
  card: 20,
  headerCollapsed: 24,
  sheet: 28,
  header: 32,
  full: 999,
};

export const sizes = { touchTarget: 44, control: 52, floatingButton: 56, sliderThumb: 28 };

/**
 * Style of the child that fills a wrapping row. It must not use `flexShrink`: Yoga ignores the
 * `flexBasis` of a row's only child that both grows and shrinks, so that row would never wrap.
 */
export const wrappingFill = { flexGrow: 1, maxWidth: '100%' };

export const shadows = {
  card: { boxShadow: '0 4px 16px rgba(35,38,110,0.08)' },
  control: { boxShadow: '0 1px 4px rgba(35,38,110,0.2)' },
  floatingButton: { boxShadow: '0 6px 14px rgba(75,79,208,0.4)' },
};

/** Animation durations in milliseconds. */
export const durations = { press: 100, fade: 150, sheet: 250, curve: 500 };
