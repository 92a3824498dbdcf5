import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {type Tone, TONES} from '@/theme/colours';

import {Text} from './Text';

export function Badge({label, tone = 'primary'}: {label: string; tone?: Tone}) {
  return (
    <View className={twMerge('rounded-full px-2.5 py-0.5', TONES[tone])}>
      <Text variant="label" colour={tone} className="text-[12px]/[20px]">
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({count, className}: {count: number; className?: string}) {
  if (count === 0) return null;
  return (
    <View className={twMerge('min-w-5 rounded-full bg-out px-1.5', className)}>
      <Text
        variant="label"
        colour="on-primary"
        align="center"
        maxFontSizeMultiplier={1}
        className="pt-0.5 text-[11px]/[18px]">
        {count}
      </Text>
    </View>
  );
}

export function Avatar({name}: {name: string}) {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-tint">
      <Text variant="strong" colour="primary" maxFontSizeMultiplier={1}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
