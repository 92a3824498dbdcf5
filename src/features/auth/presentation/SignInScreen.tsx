import Scale from 'lucide-react-native/icons/scale';
import {useRef} from 'react';
import {Keyboard, KeyboardAvoidingView, ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {LanguageChoice} from '@/components/form';
import {Icon, Text} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';

import {useWords} from '../words';
import {SignInForm} from './SignInForm';

export function SignInScreen() {
  const words = useWords();
  const common = useCommonWords();
  const insets = useSafeAreaInsets();
  const page = useRef<ScrollView>(null);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <StatusBar barStyle="light-content" />
      <View className="bg-velvet" style={{height: insets.top}} />
      <ScrollView
        ref={page}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        bounces={false}
        onLayout={() => Keyboard.isVisible() && page.current?.scrollToEnd()}>
        <View className="max-h-[380px] grow-[3] items-center justify-center rounded-b-3xl bg-velvet px-6 pb-16 pt-8">
          <View className="rounded-full bg-gold p-1">
            <View className="h-[76px] w-[76px] items-center justify-center rounded-full border-2 border-velvet">
              <Icon glyph={Scale} colour="velvet" size={42} />
            </View>
          </View>
          <Text variant="figure" colour="gold" align="center" role="heading" className="mt-1">
            {common('appName')}
          </Text>
          <Text colour="mist" align="center">
            {words('tagline')}
          </Text>
        </View>
        <View className="grow gap-3 px-4" style={{paddingBottom: insets.bottom + 20}}>
          <SignInForm />
          <Text variant="caption" align="center" className="grow">
            {words('issued')}
          </Text>
          <LanguageChoice />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
