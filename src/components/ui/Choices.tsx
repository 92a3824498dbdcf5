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

const LOOKS = {
  segmented: {
    group: 'flex-row rounded-[14px] border border-border bg-surface px-[3px]',
    touch: 'min-w-[22%] shrink grow py-[3px]',
    face: 'grow justify-center rounded-[11px] px-1.5',
    text: 'text-[14px]/[22px]',
  },
  chips: {
    group: 'flex-row flex-wrap gap-x-2',
    touch: 'max-w-full justify-center py-1',
    face: 'rounded-[20px] border px-3.5 py-[7px]',
    text: undefined,
  },
};

function Choices<Value extends string | null>({
  look,
  label,
  options,
  value,
  onChange,
  nameOf,
  className,
}: ChoicesProps<Value> & {look: keyof typeof LOOKS}) {
  const {group, touch, face, text} = LOOKS[look];
  // Four segments of equal width would not hold the longest Sorani word.
  const width = look === 'segmented' && options.length < 4 ? {flexBasis: 0} : undefined;
  return (
    <View role="radiogroup" aria-label={label} className={twMerge(group, className)}>
      {options.map(option => (
        <Touch
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={touch}
          style={width}>
          <View className={twMerge(face, option === value ? 'border-primary bg-primary' : 'border-border bg-surface')}>
            <Text variant="label" align="center" colour={option === value ? 'on-primary' : 'ink'} className={text}>
              {nameOf(option)}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

export function Segmented<Value extends string>(props: ChoicesProps<Value>) {
  return <Choices<Value> look="segmented" {...props} />;
}

/** Chips stand in for drop-downs: every choice shows, and they wrap. */
export function Chips<Value extends string | null>(props: ChoicesProps<Value>) {
  return <Choices<Value> look="chips" {...props} />;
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
