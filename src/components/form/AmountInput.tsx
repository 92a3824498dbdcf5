import {useState} from 'react';
import {View} from 'react-native';

import {Input, type InputProps} from './Input';

export const keypadFor = (decimals: number) => (decimals > 0 ? 'decimal-pad' : 'number-pad');

const DIGIT_WIDTH_EM = 0.57;
const SIZES = [
  {points: 30, className: 'font-bold text-[30px]'},
  {points: 24, className: 'font-bold text-[24px]'},
  {points: 19, className: 'font-bold text-[19px]'},
  {points: 0, className: 'font-bold text-[15px]'},
];

/** The large figure of a line. Its type shrinks as it grows, so that every digit stays in view. */
export function AmountInput({decimals, ...input}: InputProps & {value: string; decimals: number}) {
  const [width, setWidth] = useState(150);
  const size = SIZES.find(({points}) => input.value.length * points * DIGIT_WIDTH_EM <= width);
  return (
    <View className="h-14 min-w-28 flex-1 flex-row" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Input
        latin
        align="end"
        placeholder="0"
        maxFontSizeMultiplier={1}
        keyboardType={keypadFor(decimals)}
        className={size?.className}
        {...input}
      />
    </View>
  );
}
