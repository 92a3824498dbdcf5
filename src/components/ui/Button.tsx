import type {Colour} from '@ayar/core/palette';
import {ActivityIndicator} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {useColours} from '@/theme/colours';

import {type Glyph, Icon} from './Icon';
import {Text} from './Text';
import {Touch} from './Touch';

const VARIANTS = {
  primary: {box: 'bg-primary', colour: 'on-primary'},
  secondary: {box: 'border border-border bg-surface', colour: 'ink'},
  danger: {box: 'border border-border bg-surface', colour: 'out'},
  ghost: {box: 'min-h-11', colour: 'primary'},
} satisfies Record<string, {box: string; colour: Colour}>;

export interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  /** Small and round, for a header. */
  pill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({title, onPress, variant = 'primary', icon, pill, busy, disabled, className}: ButtonProps) {
  const {box, colour} = VARIANTS[variant];
  const colours = useColours();
  return (
    <Touch
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      className={twMerge(
        'flex-row items-center justify-center py-1.5',
        pill ? 'gap-1.5 rounded-full px-3.5' : 'min-h-[52px] gap-2 rounded-[14px] px-3',
        box,
        disabled && 'opacity-40',
        className,
      )}>
      {busy ? <ActivityIndicator aria-hidden color={colours[colour]} /> : icon && <Icon glyph={icon} colour={colour} />}
      <Text variant="strong" colour={colour} align="center" className={pill ? 'shrink text-[14px]/[22px]' : 'shrink'}>
        {title}
      </Text>
    </Touch>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'onPress' | 'disabled' | 'className'> {
  label: string;
  icon: Glyph;
  colour?: Colour;
  directional?: boolean;
  /** Without its circle. */
  bare?: boolean;
}

export function IconButton({label, icon, colour, directional, bare, onPress, disabled, className}: IconButtonProps) {
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={twMerge(
        'h-11 w-11 items-center justify-center rounded-full',
        !bare && VARIANTS.secondary.box,
        disabled && 'opacity-30',
        className,
      )}>
      <Icon glyph={icon} colour={colour} directional={directional} />
    </Touch>
  );
}
