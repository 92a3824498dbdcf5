import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {type PropsWithChildren, type ReactNode, useContext} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useCommonWords} from '@/i18n/common';
import {useOnline} from '@/store/connection';

import {AboveKeyboard} from './AboveKeyboard';
import {IconButton} from './Button';
import {OfflineBanner} from './OfflineBanner';
import {Awaiting, type Loadable} from './States';
import {Text} from './Text';

const LONG_TITLE = 26;

interface ScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. */
  list?: boolean;
}

/** A page: clear of the system's bars and the keyboard, with its header and the offline banner. */
export function Screen({title, subtitle, actions, footer, list, children}: PropsWithChildren<ScreenProps>) {
  const common = useCommonWords();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View className="flex-1 bg-background" style={{paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom}}>
      <AboveKeyboard className="flex-1">
        {!online && <OfflineBanner />}
        <View className="min-h-[72px] flex-row items-center gap-2 px-4 pb-3 pt-4">
          {!isTab && (
            <IconButton
              directional
              icon={ChevronLeft}
              label={common('back')}
              onPress={navigation.goBack}
              className="me-0.5"
            />
          )}
          <View className="flex-1">
            <Text
              variant={isTab ? 'title' : 'heading'}
              role="heading"
              numberOfLines={3}
              className={title.length > LONG_TITLE ? 'text-[15px]/[22px]' : undefined}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        {list ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            className="flex-1"
            contentContainerClassName="grow gap-3 px-4 pb-4"
            keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        )}
        {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
      </AboveKeyboard>
    </View>
  );
}

/** A page whose one record has not arrived. */
export function AwaitingScreen({title, query}: {title: string; query: Loadable}) {
  return (
    <Screen title={title}>
      <Awaiting query={query} />
    </Screen>
  );
}
