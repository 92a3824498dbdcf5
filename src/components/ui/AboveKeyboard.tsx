import {useState} from 'react';
import {Keyboard, KeyboardAvoidingView, type ViewProps} from 'react-native';

export function AboveKeyboard(props: ViewProps) {
  // It only notices a keyboard that opens after it has mounted, so one that is open is closed before any field takes focus.
  useState(() => Keyboard.isVisible() && Keyboard.dismiss());
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
