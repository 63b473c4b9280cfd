const SHARED_LIGHT = {
  card: '#FFFFFF',
  green: { text: '#23744A', tint: '#DDF3E4', fill: '#3FA56C' },
  amber: { text: '#8A5300', tint: '#FDEFC8', fill: '#E9A21B' },
  red: { text: '#B3362B', tint: '#FDE3DF', fill: '#E0564A' },
  scrim: 'rgba(24, 16, 12, 0.55)',
  shadow: 'rgba(60, 35, 20, 0.07)',
};

const SHARED_DARK = {
  green: { text: '#86DCA6', tint: '#23402E', fill: '#5BBE85' },
  amber: { text: '#F7C65C', tint: '#4A3812', fill: '#F2B134' },
  red: { text: '#FF9F93', tint: '#532721', fill: '#F27467' },
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

/** `brand` holds the colours that are the same in the light and the dark palette. */
function createTheme({ name, brand, light, dark }) {
  return {
    name,
    light: {
      ...SHARED_LIGHT,
      ...brand,
      onAction: light.foreground,
      onForeground: '#FFFFFF',
      ...light,
    },
    dark: {
      ...SHARED_DARK,
      ...brand,
      onAction: light.foreground,
      onForeground: light.foreground,
      ...dark,
    },
  };
}

export const DEFAULT_THEME_ID = 'peach';

export const THEMES = {
  peach: createTheme({
    name: 'Peach',
    brand: {
      action: ['#F9C163', '#F5964B'],
      accent: '#EE7B30',
      darkGradient: ['#3A2114', '#8A3B0E'],
    },
    light: {
      backdrop: ['#FEE1CF', '#FFEDD5'],
      inset: '#FBF1E8',
      line: '#EFE0D3',
      foreground: '#33261F',
      muted: '#6B574B',
      link: '#A3440C',
    },
    dark: {
      backdrop: ['#1E130C', '#2B1A0F'],
      card: '#38281D',
      inset: '#483527',
      line: '#52402F',
      foreground: '#FFF4EA',
      muted: '#D2BDAC',
      link: '#F9BE6B',
    },
  }),
  lagoon: createTheme({
    name: 'Lagoon',
    brand: {
      action: ['#86E0DC', '#5CB8F0'],
      accent: '#2596DB',
      darkGradient: ['#0F2735', '#0C5480'],
    },
    light: {
      backdrop: ['#D3EBF8', '#DFF6F3'],
      inset: '#EBF5F9',
      line: '#D5E5EC',
      foreground: '#182B35',
      muted: '#47606D',
      link: '#0B5F93',
    },
    dark: {
      backdrop: ['#0A161E', '#0C2029'],
      card: '#1B303C',
      inset: '#26404E',
      line: '#314C5B',
      foreground: '#EDF8FD',
      muted: '#B0C8D4',
      link: '#83D3F5',
    },
  }),
  berry: createTheme({
    name: 'Berry',
    brand: {
      action: ['#FDB3B0', '#F687B3'],
      accent: '#E65592',
      darkGradient: ['#381424', '#8A1C4D'],
    },
    light: {
      backdrop: ['#FCDCE8', '#FFE9E6'],
      inset: '#FCEFF3',
      line: '#F0DAE2',
      foreground: '#361F29',
      muted: '#6F505D',
      link: '#A81F5B',
    },
    dark: {
      backdrop: ['#1E0D15', '#2B111C'],
      card: '#3A212C',
      inset: '#4B2D3A',
      line: '#573846',
      foreground: '#FFF0F5',
      muted: '#D8B8C5',
      link: '#FCA8C8',
    },
  }),
  dusk: createTheme({
    name: 'Dusk',
    brand: {
      action: ['#D9BDFB', '#A5A0F8'],
      accent: '#7C6FEE',
      darkGradient: ['#201A3E', '#4A35A0'],
    },
    light: {
      backdrop: ['#E6E3FC', '#F2E7FC'],
      inset: '#F3F0FC',
      line: '#E1DCF1',
      foreground: '#25213B',
      muted: '#595473',
      link: '#5539C2',
    },
    dark: {
      backdrop: ['#121022', '#1C152F'],
      card: '#2A2643',
      inset: '#383356',
      line: '#443E64',
      foreground: '#F5F2FF',
      muted: '#C3BDDD',
      link: '#C7B8FF',
    },
  }),
};

/** Returns the text colour of `tone`: a plain key of `colors`, or 'green', 'amber' or 'red'. */
export function getToneColor(colors, tone) {
  return colors[tone].text ?? colors[tone];
}
