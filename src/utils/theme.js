const SHARED = {
  light: {
    isDark: false,
    card: '#ffffff',
    text: '#0b2b40',
    muted: '#4d6270',
    outline: '#728592',
    onPrimary: '#ffffff',
    done: '#096b51',
    doneSoft: '#e4f9f1',
    old: '#4a5560',
    oldSoft: '#e8eaed',
    danger: '#b3261e',
    warningSoft: '#fff3d1',
    shadow: '#0b2b401f',
  },
  dark: {
    isDark: true,
    text: '#ecf4f8',
    muted: '#b0c0cb',
    outline: '#8497a4',
    onPrimary: '#0a1822',
    done: '#6fe0bb',
    doneSoft: '#0f382e',
    old: '#c3c9cf',
    oldSoft: '#33383e',
    danger: '#ffb4ab',
    warningSoft: '#41340f',
    shadow: '#00000066',
  },
};

// A fresh tick looks the same in every theme, so that it can't be mistaken after a change of theme.
const FIXED = {
  mint: '#43cea2',
  onMint: '#0b2b40',
  onDeep: '#ffffff',
  edge: '#00000038',
  scrim: '#04121c99',
};

// `deep` is the pair behind an open item on the large button.
const THEMES = {
  ocean: {
    deep: ['#185a9d', '#0a6f78'],
    light: {
      page: '#f6fdff',
      tint: '#e1eff9',
      primary: '#185a9d',
      gradient: ['#22c1c3', '#43cea2', '#185a9d'],
    },
    dark: {
      page: '#0a1822',
      card: '#132836',
      tint: '#1b3a50',
      primary: '#8cc4ff',
      gradient: ['#0d5c61', '#12604c', '#123f6e'],
    },
  },
  sunset: {
    deep: ['#b23a1e', '#a3244f'],
    light: { page: '#fff9f5', tint: '#ffe8dc', primary: '#ab3418', gradient: ['#ff9966', '#ff5e62'] },
    dark: {
      page: '#1d110e',
      card: '#2f1d18',
      tint: '#4a2a20',
      primary: '#ffb38f',
      gradient: ['#82401f', '#7d2530'],
    },
  },
  forest: {
    deep: ['#33501f', '#5a4a1c'],
    light: { page: '#f8faf1', tint: '#e9efd6', primary: '#3f5c1c', gradient: ['#a8c75b', '#3f6b35'] },
    dark: {
      page: '#11160c',
      card: '#1e2716',
      tint: '#313e20',
      primary: '#c2d98a',
      gradient: ['#475a1c', '#20401f'],
    },
  },
  midnight: {
    deep: ['#27306b', '#3d4fa8'],
    light: { page: '#f5f6fc', tint: '#e2e5f6', primary: '#27306b', gradient: ['#8296e8', '#1b2150'] },
    dark: {
      page: '#090b1a',
      card: '#171b36',
      tint: '#272d55',
      primary: '#b0bcff',
      gradient: ['#2f3a86', '#141838'],
    },
  },
  lavender: {
    deep: ['#6540a8', '#93358f'],
    light: { page: '#fbf8ff', tint: '#eee5fb', primary: '#6540a8', gradient: ['#d9a7ee', '#8a6be0'] },
    dark: {
      page: '#161022',
      card: '#251c38',
      tint: '#392b56',
      primary: '#d2b8ff',
      gradient: ['#633a78', '#3f2f80'],
    },
  },
};

export function palette(themeId, scheme) {
  const theme = THEMES[themeId];
  return { ...FIXED, ...SHARED[scheme], ...theme[scheme], deep: theme.deep };
}

/** The colours of a tick, by its standing: its fill and what is drawn on that, and a ground with its ink. */
export const TICK_TONES = {
  fresh: { fill: 'mint', onFill: 'onMint', ground: 'doneSoft', ink: 'done' },
  old: { fill: 'old', onFill: 'oldSoft', ground: 'oldSoft', ink: 'old' },
};

export const TARGET = 48;
const CONTENT_WIDTH = 720;
export const BAR_TEXT_SCALE = 1.2;

export const column = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' };

export const dimmed = { opacity: 0.4 };

export const cardSurface = (colors) => ({
  backgroundColor: colors.card,
  borderRadius: 12,
  padding: 16,
  boxShadow: `0 2px 4px ${colors.shadow}`,
});

export const stripedCard = (colors) => ({
  ...cardSurface(colors),
  borderLeftWidth: 6,
  borderLeftColor: colors.outline,
});
