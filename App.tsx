import './global.css';

import {DARK} from '@ayar/core/palette';
import {useEffect, useState} from 'react';
import {I18nManager, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {Toast} from '@/components/ui';
import {useConnectionWatch} from '@/features/offline/presentation/useConnectionWatch';
import {useDirection} from '@/i18n/formats';
import {RootNavigator} from '@/navigation/RootNavigator';
import {ErrorBoundary} from '@/providers/ErrorBoundary';
import {type Services, ServicesContext} from '@/services';
import {keepPreferences} from '@/store/preferences';
import {Canvas} from '@/theme/Canvas';
import {useColours} from '@/theme/colours';

function Shell() {
  useConnectionWatch();

  // I18nManager takes effect at the next launch. Canvas flips the running app, since a restart would sign the user out.
  const rtl = useDirection() === 'rtl';
  useEffect(() => {
    I18nManager.allowRTL(rtl);
    I18nManager.forceRTL(rtl);
  }, [rtl]);

  return (
    <Canvas>
      <StatusBar barStyle={useColours() === DARK ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-background">
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </View>
      <Toast />
    </Canvas>
  );
}

export function App({services}: {services: Services}) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const keeping = keepPreferences(services.storage).finally(() => setReady(true));
    return () => void keeping.then(stop => stop());
  }, [services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>{ready && <Shell />}</SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
