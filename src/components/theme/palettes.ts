/** What a colour means. `primary` is plain ink and `muted` is a grey band. */
export type Tone = 'primary' | 'muted' | 'info' | 'warning' | 'success' | 'accent' | 'danger';

interface ToneColors {
  fill: string;
  /** Text and icons on `fill`. */
  onFill: string;
  /** The tone as text, readable on the page, on a card and on `soft`. */
  text: string;
  soft: string;
}

export interface Palette {
  dark: boolean;
  colors: {
    page: string;
    card: string;
    /** Tracks, badges and pressed rows. */
    sunken: string;
    border: string;
    /** The edge of a control, at 3:1 against a card. */
    outline: string;
    text: string;
    quiet: string;
    scrim: string;
    /** White and black in both modes, for things that are so in the world, such as a plate. */
    paper: string;
    ink: string;
  };
  tones: Record<Tone, ToneColors>;
}

const paper = '#FFFFFF';
const ink = '#14161A';

export const light: Palette = {
  dark: false,
  colors: {
    page: '#F5F4F0',
    card: paper,
    sunken: '#EBE9E3',
    border: '#E0DED7',
    outline: '#878B94',
    text: ink,
    quiet: '#5B616E',
    scrim: 'rgba(20, 22, 26, 0.5)',
    paper,
    ink,
  },
  tones: {
    primary: { fill: ink, onFill: paper, text: ink, soft: '#EBE9E3' },
    muted: { fill: '#EBE9E3', onFill: ink, text: '#5B616E', soft: '#EBE9E3' },
    info: { fill: '#1746C8', onFill: paper, text: '#1746C8', soft: '#E4EBFC' },
    warning: { fill: '#FFC233', onFill: ink, text: '#7A5200', soft: '#FFF1CC' },
    success: { fill: '#0B6B3A', onFill: paper, text: '#0B6B3A', soft: '#DFF2E7' },
    accent: { fill: '#6D1FC9', onFill: paper, text: '#6D1FC9', soft: '#EFE5FC' },
    danger: { fill: '#B3160F', onFill: paper, text: '#B3160F', soft: '#FCE6E3' },
  },
};

export const dark: Palette = {
  dark: true,
  colors: {
    page: '#0F1115',
    card: '#1B1E24',
    sunken: '#272B33',
    border: '#2E323B',
    outline: '#6E7582',
    text: '#F3F4F6',
    quiet: '#A3A9B6',
    scrim: 'rgba(0, 0, 0, 0.7)',
    paper,
    ink,
  },
  tones: {
    primary: { fill: '#F3F4F6', onFill: ink, text: '#F3F4F6', soft: '#272B33' },
    muted: { fill: '#272B33', onFill: '#F3F4F6', text: '#A3A9B6', soft: '#272B33' },
    info: { fill: '#8FB4FF', onFill: ink, text: '#8FB4FF', soft: '#1A2744' },
    warning: { fill: '#FFC233', onFill: ink, text: '#FFC233', soft: '#3A2F12' },
    success: { fill: '#5FD99A', onFill: ink, text: '#5FD99A', soft: '#143024' },
    accent: { fill: '#C9A6FF', onFill: ink, text: '#C9A6FF', soft: '#2C2045' },
    danger: { fill: '#FF9A8F', onFill: ink, text: '#FF9A8F', soft: '#3D1D1B' },
  },
};
