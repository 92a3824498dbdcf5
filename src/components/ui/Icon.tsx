import type {Colour} from '@ayar/core/palette';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {useDirection} from '@/i18n/formats';
import {type Tone, TONES, useColours} from '@/theme/colours';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
  /** It points along the line of text, so it turns around in Arabic and Sorani. */
  directional?: boolean;
}

export function Icon({glyph: Drawing, colour = 'ink', size = 20, directional}: IconProps) {
  const mirrored = useDirection() === 'rtl' && directional;
  return (
    <View aria-hidden style={mirrored ? {transform: [{scaleX: -1}]} : undefined}>
      <Drawing color={useColours()[colour]} size={size} strokeWidth={1.9} />
    </View>
  );
}

export function IconTile({glyph, tone = 'primary', className}: {glyph: Glyph; tone?: Tone; className?: string}) {
  return (
    <View className={twMerge('h-10 w-10 items-center justify-center rounded-xl', TONES[tone], className)}>
      <Icon glyph={glyph} colour={tone} />
    </View>
  );
}
