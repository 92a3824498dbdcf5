import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {ClientsScreen} from '@/features/clients/presentation/ClientsScreen';
import {NewReceiptScreen} from '@/features/receipts/presentation/NewReceiptScreen';
import {ReportsScreen} from '@/features/reports/presentation/ReportsScreen';
import {MoreScreen} from '@/features/settings/presentation/MoreScreen';
import {VaultScreen} from '@/features/vault/presentation/VaultScreen';
import {useCommonWords} from '@/i18n/common';

import {RoleGate} from './RoleGate';
import type {TabRoutes} from './routes';
import {TabBar, TABS} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs() {
  const common = useCommonWords();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false}}
      screenLayout={({route, children}) => (
        <RoleGate title={common(route.name)} needs={TABS[route.name].needs}>
          {children}
        </RoleGate>
      )}>
      <Tabs.Screen name="Clients" component={ClientsScreen} />
      <Tabs.Screen name="NewReceipt" component={NewReceiptScreen} />
      <Tabs.Screen name="Vault" component={VaultScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
