import {Pressable, type PressableProps} from 'react-native';
import {twMerge} from 'tailwind-merge';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({className, disabled, ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      aria-disabled={disabled ?? undefined}
      className={twMerge('min-h-11 min-w-11 active:opacity-60', className)}
      {...props}
    />
  );
}
