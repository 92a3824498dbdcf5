import {View} from 'react-native';

/** A bar split in proportion. It only draws figures that are also written beside it. */
export function ShareBar({parts}: {parts: {colour: string; size: string}[]}) {
  const shown = parts.filter(part => Number(part.size) > 0);
  const whole = shown.reduce((total, part) => total + Number(part.size), 0);
  if (shown.length === 0) return null;
  return (
    <View aria-hidden className="h-[7px] flex-row gap-0.5 overflow-hidden rounded-full">
      {shown.map(({colour, size}) => (
        <View
          key={colour}
          className="min-w-[3px]"
          style={{backgroundColor: colour, flex: (100 * Number(size)) / whole}}
        />
      ))}
    </View>
  );
}
