const SHARED_COLORS = {
  hero: '#0E5A47',
  onHero: '#FFFFFF',
  onHeroMuted: '#DDEEE6',
  accent: '#F4B93A',
  onAccent: '#33250B',
  tile: '#FBE8BC',
  boardTile: '#FBDFA2',
  tileEdge: '#E0BF7C',
  onTile: '#33250B',
  clueGreen: '#2E7D4F',
  onClueGreen: '#FFFFFF',
  clueYellow: '#F4B93A',
  onClueYellow: '#33250B',
  clueGray: '#69726E',
  onClueGray: '#FFFFFF',
  scrim: 'rgba(8, 12, 11, 0.6)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FAF7F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EBE0',
  surfaceRaised: '#FFFFFF',
  border: '#E4DDCE',
  text: '#17231F',
  textMuted: '#5B6661',
  primary: '#0E5A47',
  onPrimary: '#FFFFFF',
  primaryMuted: '#DDEEE6',
  danger: '#B3382C',
  onDanger: '#FFFFFF',
  dangerMuted: '#FBE5E1',
  blank: '#A8430F',
  blankMuted: '#FDE9D7',
  board: '#E9E2D2',
  square: '#F7F3E9',
  tripleWord: '#EE9C8C',
  doubleWord: '#F8D3CB',
  onWordPremium: '#64190F',
  tripleLetter: '#8FBDE0',
  doubleLetter: '#D0E4F2',
  onLetterPremium: '#123A5A',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#101614',
  surface: '#1A2320',
  surfaceMuted: '#232E2A',
  surfaceRaised: '#3A4943',
  border: '#2D3A35',
  text: '#F2EFE6',
  textMuted: '#9DAAA4',
  primary: '#6FD3AE',
  onPrimary: '#07271D',
  primaryMuted: '#17382E',
  danger: '#FF8F82',
  onDanger: '#3D1E1A',
  dangerMuted: '#3D1E1A',
  blank: '#FFB07A',
  blankMuted: '#40281A',
  board: '#1A2320',
  square: '#26322D',
  tripleWord: '#7E3328',
  doubleWord: '#4A2D2A',
  onWordPremium: '#FFD9D2',
  tripleLetter: '#235277',
  doubleLetter: '#243B4B',
  onLetterPremium: '#CFE6FA',
};

/** Orange and blue remain distinct under the common color vision deficiencies. */
export const HIGH_CONTRAST_CLUE_COLORS: Partial<Colors> = {
  clueGreen: '#C2410C',
  clueYellow: '#85C0F9',
  onClueYellow: '#0B2540',
};

/** The palette of the tool illustrations, which is the same in both themes. */
export const ART_COLORS = {
  ink: '#17231F',
  paper: '#FFFFFF',
  green: '#4CAF7D',
  yellow: '#F4B93A',
  pink: '#DD6AA0',
  paleGreen: '#CDE8D2',
  paleViolet: '#DED6F5',
  paleBlue: '#CFE2F5',
  paleOrange: '#FAD7CB',
  paleYellow: '#FCE7A8',
  palePink: '#F7D3E3',
  paleTeal: '#C9EAE6',
  paleGray: '#E6E2D3',
};
