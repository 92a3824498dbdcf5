import {Children, Fragment, isValidElement, type PropsWithChildren} from 'react';
import {View, type ViewProps} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {Text} from './Text';

export const CARD = 'rounded-2xl border border-border bg-surface';

export function Card({className, ...props}: ViewProps) {
  return <View className={twMerge(CARD, 'gap-3 p-3.5', className)} {...props} />;
}

export const Divider = () => <View className="h-px bg-border" />;

/** A card of rows with a line between them. */
export function Rows({children, className, ...props}: ViewProps) {
  return (
    <View className={twMerge(CARD, 'px-3.5', className)} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({title, hint, children}: PropsWithChildren<{title: string; hint?: string}>) {
  return (
    <View className="gap-2">
      <Text variant="label" role="heading" className="px-0.5">
        {title}
      </Text>
      {children}
      {hint ? (
        <Text variant="caption" className="px-0.5">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Two things at the two ends of a line. The second drops to its own line if both do not fit. */
export function Spread({className, ...props}: ViewProps) {
  return <View className={twMerge('flex-row flex-wrap items-center justify-between gap-x-3', className)} {...props} />;
}
