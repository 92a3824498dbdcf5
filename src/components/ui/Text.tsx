import type {Colour} from '@ayar/core/palette';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {useDirection} from '@/i18n/formats';
import {useColours} from '@/theme/colours';

const VARIANTS = {
  figure: 'font-bold text-[34px]/[46px]',
  title: 'font-bold text-[24px]/[36px]',
  heading: 'font-bold text-[18px]/[28px]',
  strong: 'font-semibold text-[15px]/[24px]',
  body: 'font-normal text-[15px]/[24px]',
  label: 'font-semibold text-[13px]/[20px]',
  caption: 'font-normal text-[12.5px]/[20px]',
};

// On a phone, a text's left is where its line starts, in either direction.
// eslint-disable-next-line no-restricted-syntax
const ALIGNMENTS = {start: 'text-left', center: 'text-center', end: 'text-right'};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  colour?: Colour;
  align?: keyof typeof ALIGNMENTS;
}

export function Text({variant = 'body', colour, align = 'start', className, children, ...props}: TextProps) {
  const direction = useDirection();
  const color = useColours()[colour ?? (variant === 'caption' ? 'muted' : 'ink')];
  // Android takes a line's direction from its first letter, and a line of isolated figures and names has none.
  const unmarked = direction === 'rtl' && typeof children === 'string' && /^[\u2066\u2068]/.test(children);
  return (
    <NativeText
      // A native paragraph keeps the direction that it was first laid out in.
      key={direction}
      maxFontSizeMultiplier={variant === 'figure' ? 1.1 : 1.6}
      className={twMerge(VARIANTS[variant], ALIGNMENTS[align], className)}
      style={{color, writingDirection: direction}}
      {...props}>
      {unmarked ? `\u200F${children}` : children}
    </NativeText>
  );
}
