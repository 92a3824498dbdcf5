import Check from 'lucide-react-native/icons/check';
import {useCallback, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';

import {useServices} from '@/services';

import {Icon} from './Icon';
import {Text} from './Text';

const SHOWN_MS = 2500;

const useToast = create<{message: string | null}>(() => ({message: null}));

/** Says that something worked, with a short toast and a tick that hold nobody up. */
export function useCheer(): (message: string) => void {
  const {haptics} = useServices();
  return useCallback(
    message => {
      haptics.tick();
      AccessibilityInfo.announceForAccessibility(message);
      useToast.setState({message});
    },
    [haptics],
  );
}

export function Toast() {
  const toast = useToast();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast.message) return undefined;
    const timer = setTimeout(() => useToast.setState({message: null}), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast.message) return null;
  return (
    <View className="pointer-events-none absolute w-full items-center px-6" style={{top: insets.top + 64}}>
      <View role="status" className="flex-row items-center gap-2 rounded-3xl bg-velvet-raised px-4 py-2.5">
        <Icon glyph={Check} colour="gold" />
        <Text variant="label" colour="white" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
