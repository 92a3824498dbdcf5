import type {Colour} from '@ayar/core/palette';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {type Glyph, Icon, IconTile} from './Icon';
import {Text} from './Text';
import {Touch} from './Touch';

export interface RowProps {
  lead?: ReactNode;
  title: string;
  titleColour?: Colour;
  caption?: string | null;
  value?: string;
  valueColour?: Colour;
  valueCaption?: string | null;
  trail?: ReactNode;
  onPress?(): void;
  /** Makes the row one of a set of choices. */
  checked?: boolean;
  className?: string;
}

/** The app's one list row: a badge, two lines of words, and two lines of figures that never shrink. */
export function Row({
  lead,
  title,
  titleColour,
  caption,
  value,
  valueColour,
  valueCaption,
  trail,
  onPress,
  checked,
  className,
}: RowProps) {
  const box = twMerge('min-h-[52px] flex-row items-center gap-2.5 py-2', className);
  const content = (
    <>
      {lead}
      <View className="min-w-16 flex-1">
        <Text variant="strong" colour={titleColour}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {value || valueCaption ? (
        <View className="max-w-[60%]">
          {value ? (
            <Text variant="strong" align="end" colour={valueColour}>
              {value}
            </Text>
          ) : null}
          {valueCaption ? (
            <Text variant="caption" align="end">
              {valueCaption}
            </Text>
          ) : null}
        </View>
      ) : null}
      {checked !== undefined && <View className="w-5">{checked && <Icon glyph={Check} colour="primary" />}</View>}
      {trail}
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  return (
    <Touch
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      onPress={() => onPress()}
      className={box}>
      {content}
    </Touch>
  );
}

export const Chevron = ({colour = 'muted'}: {colour?: Colour}) => (
  <Icon glyph={ChevronRight} colour={colour} directional />
);

/** A row that leads somewhere. */
export function LinkRow({icon, trail, ...row}: RowProps & {icon: Glyph}) {
  return (
    <Row
      lead={<IconTile glyph={icon} tone={row.titleColour === 'out' ? 'out' : 'primary'} />}
      trail={
        <>
          {trail}
          <Chevron />
        </>
      }
      {...row}
    />
  );
}

/** The whole row toggles. The switch is drawn, because the system's own turns around only at the next launch. */
export function SwitchRow({on, onChange, ...row}: RowProps & {on: boolean; onChange(on: boolean): void}) {
  const trail = (
    <View className={twMerge('h-7 w-12 flex-row rounded-full p-[3px]', on ? 'justify-end bg-primary' : 'bg-muted')}>
      <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-surface">
        {on && <Icon glyph={Check} colour="primary" size={14} />}
      </View>
    </View>
  );
  return (
    <Touch
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.caption ?? undefined}
      aria-checked={on}
      onPress={() => onChange(!on)}>
      <Row {...row} trail={trail} />
    </Touch>
  );
}
