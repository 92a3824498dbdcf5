import X from 'lucide-react-native/icons/x';
import {type PropsWithChildren, type ReactNode, useEffect, useMemo, useState} from 'react';
import {Animated, Modal, PanResponder, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {DOUBLE_TAP_MS, useAfterPause} from '@/hooks/useAfterPause';
import {useCommonWords} from '@/i18n/common';
import {Canvas} from '@/theme/Canvas';

import {AboveKeyboard} from './AboveKeyboard';
import {IconButton} from './Button';
import {useSheetTurn} from './sheetTurns';
import {Text} from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  footer?: ReactNode;
}

const RISE = 60;
const PULL_TO_CLOSE = 90;

function useSlide(onClose: () => void) {
  const [offset] = useState(() => new Animated.Value(RISE));
  const settle = useMemo(() => Animated.timing(offset, {toValue: 0, duration: 180, useNativeDriver: false}), [offset]);
  useEffect(() => settle.start(), [settle]);

  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, {dy}) => offset.setValue(Math.max(dy, 0)),
        onPanResponderEnd(_, {dy}) {
          settle.start();
          if (dy > PULL_TO_CLOSE) onClose();
        },
      }),
    [offset, settle, onClose],
  );
  return {offset, panHandlers};
}

function OpenSheet({title, subtitle, onClose, footer, children}: PropsWithChildren<SheetProps>) {
  const common = useCommonWords();
  const insets = useSafeAreaInsets();
  const {offset, panHandlers} = useSlide(onClose);
  const ready = useAfterPause(title, DOUBLE_TAP_MS);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Canvas>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
        <AboveKeyboard className="pointer-events-box-none flex-1 justify-end" style={{paddingTop: insets.top + 24}}>
          <Animated.View style={{flexShrink: 1, transform: [{translateY: offset}]}}>
            <View
              onAccessibilityEscape={onClose}
              className="shrink gap-3 rounded-t-3xl bg-background"
              style={{paddingBottom: insets.bottom + 16}}>
              <View {...panHandlers} className="px-4 pt-2.5">
                <View className="h-1 w-10 self-center rounded-full bg-border" />
                <View className="flex-row items-center gap-2 pt-1">
                  <View className="flex-1">
                    <Text variant="heading" role="heading" numberOfLines={3}>
                      {title}
                    </Text>
                    {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
                  </View>
                  <IconButton
                    bare
                    icon={X}
                    colour="muted"
                    label={common('close')}
                    onPress={onClose}
                    className="-me-2"
                  />
                </View>
              </View>
              <ScrollView
                tabIndex={0}
                className="grow-0"
                contentContainerClassName="gap-3 px-4"
                keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
              {footer && <View className="gap-2 px-4">{footer}</View>}
            </View>
          </Animated.View>
        </AboveKeyboard>
        {!ready && <View collapsable={false} className="absolute inset-0" />}
      </Canvas>
    </Modal>
  );
}

/** A bottom sheet, shown for as long as it is mounted. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  return useSheetTurn(props.onClose) && <OpenSheet {...props} />;
}
