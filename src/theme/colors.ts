/** Color carries meaning only. A tone names that meaning. */
export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

interface ToneColors {
  /** Text and icons, on `tint` or on any surface. */
  text: string;
  tint: string;
  /** Bars, dots and charts. */
  fill: string;
}

export interface Colors {
  background: string;
  surface: string;
  text: string;
  secondaryText: string;
  border: string;
  divider: string;
  backdrop: string;
  shadow: string;
  hero: string;
  tones: Record<Tone, ToneColors>;
}

const INK = '#121212';
const PAPER = '#FAF9F6';

export const lightColors: Colors = {
  background: PAPER,
  surface: '#F5F4F1',
  text: INK,
  secondaryText: '#6B6B6B',
  border: '#D8D8D8',
  divider: '#E6E4DF',
  backdrop: 'rgba(18, 18, 18, 0.5)',
  shadow: 'rgba(18, 18, 18, 0.14)',
  hero: INK,
  tones: {
    neutral: { text: INK, tint: '#E6E4DF', fill: INK },
    success: { text: '#047857', tint: '#E3F1EA', fill: '#047857' },
    warning: { text: '#92400E', tint: '#FBEEDB', fill: '#D97706' },
    danger: { text: '#B91C1C', tint: '#FBE7E5', fill: '#B91C1C' },
    info: { text: '#1D4ED8', tint: '#E4EBFB', fill: '#1D4ED8' },
  },
};

export const darkColors: Colors = {
  background: INK,
  surface: '#1A1A1A',
  text: PAPER,
  secondaryText: '#B0B0B0',
  border: '#2A2A2A',
  divider: '#2A2A2A',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  hero: '#242424',
  tones: {
    neutral: { text: PAPER, tint: '#2A2A2A', fill: PAPER },
    success: { text: '#4ADE80', tint: '#14301F', fill: '#4ADE80' },
    warning: { text: '#FBBF24', tint: '#33280F', fill: '#FBBF24' },
    danger: { text: '#F87171', tint: '#381A1A', fill: '#F87171' },
    info: { text: '#93B4FD', tint: '#18233D', fill: '#93B4FD' },
  },
};

/** The palette inside a hero card, which is dark in both themes. */
export const heroColors: Colors = { ...darkColors, border: '#3D3D3D', divider: '#3D3D3D' };

export const monogramColors = {
  text: PAPER,
  tiles: ['#1E3A5F', '#14532D', '#7C2D12', '#7F1D1D', '#3F3F46', '#164E63', '#4C1D95', '#713F12'],
};
