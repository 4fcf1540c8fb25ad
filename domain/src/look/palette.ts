/** Here, and not in the app's theme, because the server's public pages use it too. */
export const palette = {
  ground: '#0A0A0F',
  raised: '#16161F',
  panel: 'rgba(255,255,255,0.05)',
  tile: 'rgba(255,255,255,0.08)',
  hairline: 'rgba(255,255,255,0.10)',
  outline: 'rgba(255,255,255,0.18)',
  scrim: 'rgba(0,0,0,0.7)',
  clear: 'transparent',

  text: '#F0F0FF',
  muted: '#9C9CAE',
  /** White on orange has a contrast of only 2.8. */
  onAccent: '#14080A',

  accent: '#FF6B35',
  accentText: '#FF8A5C',
  accentTint: 'rgba(255,107,53,0.2)',
  accentWash: 'rgba(255,107,53,0.1)',
  accentGlow: 'rgba(255,107,53,0.3)',
  error: '#FF6B6D',
  errorTint: 'rgba(255,77,79,0.14)',
  success: '#00E676',
  successTint: 'rgba(0,230,118,0.12)',
  warning: '#FAAD14',
  warningTint: 'rgba(250,173,20,0.14)',
  info: '#6BA5FF',
  infoTint: 'rgba(46,123,255,0.16)',

  mapSea: '#0B1020',
  mapLand: '#1A1A2E',
  mapBorder: '#3A3A58',
  videoGround: '#000000',

  accentGradient: ['#FF7A45', '#FF5314'],
  headerGradient: ['#17132E', '#0A0A0F'],
} as const;
