import {can, type Permission} from '@ayar/core/roles';
import {dotted} from '@ayar/core/text/figures';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import Vault from 'lucide-react-native/icons/vault';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {CountBadge, type Glyph, Icon, Text, Touch} from '@/components/ui';
import {useDisputes} from '@/features/corrections/data/disputes';
import {useWords as useCorrectionWords} from '@/features/corrections/words';
import {useCommonWords} from '@/i18n/common';
import {useOnline} from '@/store/connection';
import {useAccount} from '@/store/session';

import type {TabRoutes} from './routes';

export const TABS: Record<keyof TabRoutes, {glyph: Glyph; needs: Permission}> = {
  Clients: {glyph: Users, needs: 'read'},
  NewReceipt: {glyph: Plus, needs: 'issueReceipts'},
  Vault: {glyph: Vault, needs: 'readReports'},
  Reports: {glyph: ChartColumn, needs: 'readReports'},
  More: {glyph: Ellipsis, needs: 'read'},
};

/** A tab that cannot be used is dimmed and marked, and opens only to say why. */
function Tab({name, selected, onPress}: {name: keyof TabRoutes; selected: boolean; onPress(): void}) {
  const common = useCommonWords();
  const correctionWords = useCorrectionWords();
  const online = useOnline();
  const {toDecide} = useDisputes();
  const locked = !can(useAccount().staff.role, TABS[name].needs);
  const stopped = locked ? 'locked' : name === 'NewReceipt' && !online && 'offline';
  const filled = name === 'NewReceipt' && !stopped;
  const count = name === 'More' ? toDecide : 0;
  const colour = selected ? 'primary' : 'muted';

  return (
    <Touch
      role="tab"
      aria-selected={selected}
      aria-label={dotted(
        common(name),
        stopped && common(stopped),
        count > 0 && correctionWords('waitingCount', {count}),
      )}
      className="min-w-[18%] grow items-center pb-1 pt-2"
      onPress={onPress}>
      <View
        className={twMerge(
          'h-[30px] w-12 items-center justify-center rounded-[15px]',
          filled ? 'bg-primary' : selected ? 'bg-tint' : 'bg-surface',
        )}>
        <View className={stopped ? 'opacity-40' : undefined}>
          <Icon glyph={TABS[name].glyph} colour={filled ? 'on-primary' : colour} />
        </View>
        {stopped && (
          <View className="absolute bottom-0 end-0.5">
            <Icon glyph={locked ? Lock : WifiOff} colour="muted" size={12} />
          </View>
        )}
        <CountBadge count={count} className="absolute -end-1 -top-1.5" />
      </View>
      <Text
        variant="label"
        colour={colour}
        align="center"
        maxFontSizeMultiplier={1.15}
        className="font-medium text-[11.5px]/[20px]">
        {common(name)}
      </Text>
    </Touch>
  );
}

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom + 4}}>
      {state.routes.map(({key, name}, index) => (
        <Tab
          key={key}
          name={name as keyof TabRoutes}
          selected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}
