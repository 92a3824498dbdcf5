import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {type Glyph, Icon} from './Icon';
import {Text} from './Text';
import {Touch} from './Touch';

interface ChoicesProps<Value> {
  label: string;
  options: readonly Value[];
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
  nameOf(value: Value): string;
  className?: string;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  nameOf,
  className,
}: ChoicesProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={twMerge('flex-row rounded-[14px] border border-border bg-surface px-[3px]', className)}>
      {options.map(option => (
        <Touch
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="min-w-[22%] shrink grow py-[3px]"
          style={options.length < 4 ? {flexBasis: 0} : undefined}>
          <View
            className={twMerge(
              'grow justify-center rounded-[11px] px-1.5',
              option === value ? 'bg-primary' : 'bg-surface',
            )}>
            <Text
              variant="label"
              align="center"
              colour={option === value ? 'on-primary' : 'ink'}
              className="text-[14px]/[22px]">
              {nameOf(option)}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

/** Chips stand in for drop-downs: every choice shows, and they wrap. */
export function Chips<Value extends string | null>({
  label,
  options,
  value,
  onChange,
  nameOf,
  className,
}: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className={twMerge('flex-row flex-wrap gap-x-2', className)}>
      {options.map(option => (
        <Touch
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="max-w-full justify-center py-1">
          <View
            className={twMerge(
              'rounded-[20px] border px-3.5 py-[7px]',
              option === value ? 'border-primary bg-primary' : 'border-border bg-surface',
            )}>
            <Text variant="label" align="center" colour={option === value ? 'on-primary' : 'ink'}>
              {nameOf(option)}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

/** A small action. It looks slim, but its touch area is full size. */
export function ChipButton({title, icon, onPress}: {title: string; icon?: Glyph; onPress(): void}) {
  return (
    <Touch onPress={() => onPress()} className="-my-2 shrink justify-center">
      <View className="flex-row items-center justify-center gap-1 rounded-full bg-tint px-2.5 py-1">
        {icon && <Icon glyph={icon} colour="primary" size={14} />}
        <Text variant="label" colour="primary" numberOfLines={1} className="shrink text-[12.5px]/[20px]">
          {title}
        </Text>
      </View>
    </Touch>
  );
}
