import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useEffect, useState} from 'react';
import {View} from 'react-native';

import {useCommonWords} from '@/i18n/common';
import {useConnection} from '@/store/connection';

import {Icon} from './Icon';
import {Text} from './Text';

export function OfflineBanner() {
  const common = useCommonWords();
  const lastContactAt = useConnection(state => state.lastContactAt);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 30_000);
    return () => clearInterval(timer);
  }, []);

  const minutes = Math.floor((now - (lastContactAt ?? now)) / 60_000);
  const age =
    minutes < 1
      ? common('justNow')
      : minutes < 60
        ? common('minutesOld', {count: minutes})
        : common('hoursOld', {count: Math.floor(minutes / 60)});
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-ink px-4 py-1.5">
      <Icon glyph={WifiOff} colour="background" size={16} />
      <Text variant="label" colour="background">
        {common('offline')}
      </Text>
      <Text variant="caption" colour="background">
        {age}
      </Text>
    </View>
  );
}
