import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {type Glyph, Icon, IconButton, Text} from '@/components/ui';
import {useSpoken} from '@/hooks/useSpoken';
import {useCommonWords} from '@/i18n/common';

import {Input, type InputProps} from './Input';

interface BoxProps extends InputProps {
  icon?: Glyph;
  trail?: ReactNode;
  boxClassName?: string;
}

export function BoxedInput({icon, trail, boxClassName, invalid, onBlur, ...input}: BoxProps) {
  const [focused, setFocused] = useState(false);
  const border = invalid ? 'border-out' : focused ? 'border-primary' : 'border-border';
  return (
    <View
      className={twMerge(
        'min-h-12 flex-row items-center gap-2.5 rounded-[14px] border bg-surface px-3.5',
        border,
        boxClassName,
      )}>
      {icon && <Icon glyph={icon} colour="muted" />}
      <Input
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trail && <View className="-me-3">{trail}</View>}
    </View>
  );
}

export function FieldError({message}: {message: string | undefined}) {
  useSpoken(message);
  if (!message) return null;
  return (
    <Text variant="caption" colour="out" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

export interface TextFieldProps extends BoxProps {
  optional?: boolean;
  secret?: boolean;
  hint?: string;
  error?: string;
}

export function TextField({optional, secret, hint, error, ...input}: TextFieldProps) {
  const common = useCommonWords();
  const [shown, setShown] = useState(false);
  const secrecy: Partial<BoxProps> = {
    latin: true,
    secureTextEntry: !shown,
    autoCapitalize: 'none',
    trail: (
      <IconButton
        bare
        colour="muted"
        icon={shown ? EyeOff : Eye}
        label={common(shown ? 'hidePassword' : 'showPassword')}
        onPress={() => setShown(!shown)}
      />
    ),
  };
  return (
    <View className="gap-1.5">
      <Text variant="label">{optional ? common('optional', {label: input.label}) : input.label}</Text>
      <BoxedInput
        {...(secret && secrecy)}
        {...(input.multiline && {textAlignVertical: 'top', className: 'min-h-20 py-3'})}
        invalid={Boolean(error)}
        {...input}
      />
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function SearchField(input: InputProps & {value: string; onChangeText(text: string): void}) {
  const common = useCommonWords();
  const clear = (
    <IconButton bare icon={X} colour="muted" label={common('clear')} onPress={() => input.onChangeText('')} />
  );
  return (
    <BoxedInput
      icon={Search}
      placeholder={input.label}
      returnKeyType="search"
      autoCapitalize="none"
      trail={input.value !== '' && clear}
      {...input}
    />
  );
}
