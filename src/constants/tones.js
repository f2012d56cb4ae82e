/** Color token pairs: `color` meets WCAG AA contrast on `container` in both themes. */
export const TONES = {
  primary: { color: 'primary', container: 'primaryContainer' },
  accent: { color: 'onPrimary', container: 'primary' },
  neutral: { color: 'textSecondary', container: 'surfaceVariant' },
  inverse: { color: 'onInverseSurface', container: 'inverseSurface' },
  owner: { color: 'personOwner', container: 'personOwnerContainer' },
  spouse: { color: 'personSpouse', container: 'personSpouseContainer' },
  green: { color: 'signalGreen', container: 'signalGreenContainer' },
  yellow: { color: 'signalYellow', container: 'signalYellowContainer' },
  red: { color: 'signalRed', container: 'signalRedContainer' },
};
