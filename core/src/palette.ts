/** The look's colours: the one source for the app's classes, its drawings, the paper and the verify page. */
export const LIGHT = {
  primary: '#8A5F0B',
  'on-primary': '#FFFFFF',
  tint: '#F7EDD5',
  velvet: '#0F2921',
  'velvet-raised': '#223A33',
  gold: '#E8BE5A',
  mist: '#A9BDB4',
  white: '#FFFFFF',
  coal: '#1C1917',
  scrim: '#00000080',
  background: '#F8F5EE',
  surface: '#FFFFFF',
  border: '#E7E1D4',
  ink: '#1C1917',
  muted: '#6B645A',
  in: '#15703F',
  'in-tint': '#E3F3E9',
  out: '#B42318',
  'out-tint': '#FCE9E7',
  transfer: '#1D5BA8',
  'transfer-tint': '#E5EEFA',
};

export type Colour = keyof typeof LIGHT;

export const DARK: Record<Colour, string> = {
  ...LIGHT,
  primary: '#E8BE5A',
  'on-primary': '#1C1917',
  tint: '#372D16',
  velvet: '#123128',
  'velvet-raised': '#224238',
  scrim: '#000000B3',
  background: '#121110',
  surface: '#1E1C19',
  border: '#38332C',
  ink: '#F4F0E7',
  muted: '#B0A89B',
  in: '#74D39C',
  'in-tint': '#16301F',
  out: '#FF9C91',
  'out-tint': '#3D1C18',
  transfer: '#92BFF7',
  'transfer-tint': '#182A42',
};

export const COINS = {
  G24: '#E8BE5A',
  G22: '#EBC56E',
  G21: '#EFCF86',
  G18: '#F2DBA6',
  G14: '#F5E6C4',
  SILVER: '#D9DEE3',
  USD: '#BFE3CC',
  IQD: '#C9DBF5',
};

export const COIN_MARKS: Record<keyof typeof COINS, string> = {
  G24: '24',
  G22: '22',
  G21: '21',
  G18: '18',
  G14: '14',
  SILVER: 'Ag',
  USD: '$',
  IQD: 'د.ع',
};
