import {type Colour, DARK, LIGHT} from '@ayar/core/palette';
import {useColorScheme} from 'react-native';

export const useColours = (): Record<Colour, string> => (useColorScheme() === 'dark' ? DARK : LIGHT);

/** A colour with the soft ground that it sits on. */
export const TONES = {
  primary: 'bg-tint',
  in: 'bg-in-tint',
  out: 'bg-out-tint',
  transfer: 'bg-transfer-tint',
  muted: 'bg-background',
} satisfies Partial<Record<Colour, string>>;

export type Tone = keyof typeof TONES;
