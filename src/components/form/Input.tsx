import type {Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {useDirection} from '@/i18n/formats';
import {useColours} from '@/theme/colours';

export interface InputProps extends TextInputProps {
  label: string;
  align?: 'start' | 'end';
  /** Numbers, phones and emails run left to right in every language. */
  latin?: boolean;
  /**
   * The app wrote this figure, so typing replaces it. Never for typed text: Android selects at its next layout, which
   * may come in mid-number.
   */
  suggested?: boolean;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare field. Unlike a text's, its left and right are physical, so the side is worked out here. */
export function Input({label, align = 'start', latin, suggested, invalid, className, ...props}: InputProps) {
  const colours = useColours();
  const direction = useDirection();
  const textAlign = (align === 'start') === (direction === 'ltr') ? 'left' : 'right';
  // iOS takes this from `writingDirection`, and Android from `direction`.
  const flow = latin ? 'ltr' : direction;
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      selectTextOnFocus={Boolean(suggested && props.value)}
      maxFontSizeMultiplier={1.4}
      placeholderTextColor={colours.muted}
      cursorColor={colours.primary}
      className={twMerge('min-h-11 min-w-0 flex-1 px-0 py-1 font-normal text-[16px]', className)}
      style={{color: colours[invalid ? 'out' : 'ink'], textAlign, direction: flow, writingDirection: flow}}
      {...props}
    />
  );
}
