import {DARK, LIGHT} from '@ayar/core/palette';
import {vars} from 'nativewind';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useDirection} from '@/i18n/formats';

import {useColours} from './colours';

const variablesOf = (palette: Record<string, string>) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour])));

const VARIABLES = {light: variablesOf(LIGHT), dark: variablesOf(DARK)};

/** Gives what is inside it the colours and the direction. A modal is a window of its own, and needs another. */
export function Canvas({children}: PropsWithChildren) {
  const direction = useDirection();
  return (
    <View className="flex-1" style={useColours() === DARK ? VARIABLES.dark : VARIABLES.light}>
      <View className="flex-1" style={{direction}}>
        {children}
      </View>
    </View>
  );
}
