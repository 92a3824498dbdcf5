import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {NotificationsScreen} from '@/features/alerts/presentation/NotificationsScreen';
import {useLiveUpdates} from '@/features/alerts/presentation/useLiveUpdates';
import {useAccountSync} from '@/features/auth/presentation/useAccountSync';
import {ClientScreen} from '@/features/balances/presentation/ClientScreen';
import {HoldingScreen} from '@/features/balances/presentation/HoldingScreen';
import {StatementScreen} from '@/features/balances/presentation/StatementScreen';
import {ClientFormScreen} from '@/features/clients/presentation/ClientFormScreen';
import {PickClientScreen} from '@/features/clients/presentation/PickClientScreen';
import {ApprovalsScreen} from '@/features/corrections/presentation/ApprovalsScreen';
import {CorrectionFormScreen} from '@/features/corrections/presentation/CorrectionFormScreen';
import {CorrectionScreen} from '@/features/corrections/presentation/CorrectionScreen';
import {FullExportScreen} from '@/features/exports/presentation/FullExportScreen';
import {ClientCardScreen} from '@/features/paper/presentation/ClientCardScreen';
import {PrintDefaultsScreen} from '@/features/paper/presentation/PrintDefaultsScreen';
import {PriceHistoryScreen} from '@/features/prices/presentation/PriceHistoryScreen';
import {PricesScreen} from '@/features/prices/presentation/PricesScreen';
import {DraftReceiptScreen} from '@/features/receipts/presentation/NewReceiptScreen';
import {ReceiptScreen} from '@/features/receipts/presentation/ReceiptScreen';
import {Settler} from '@/features/receipts/presentation/Settler';
import {ScanScreen} from '@/features/scan/presentation/ScanScreen';
import {ActivityScreen} from '@/features/settings/presentation/ActivityScreen';
import {ChangePasswordScreen} from '@/features/settings/presentation/ChangePasswordScreen';
import {ShopSettingsScreen} from '@/features/settings/presentation/ShopSettingsScreen';
import {NewStaffScreen} from '@/features/staff/presentation/NewStaffScreen';
import {StaffMemberScreen} from '@/features/staff/presentation/StaffMemberScreen';
import {StaffScreen} from '@/features/staff/presentation/StaffScreen';
import {OwnStockFormScreen} from '@/features/vault/presentation/OwnStockFormScreen';
import {OwnStockScreen} from '@/features/vault/presentation/OwnStockScreen';
import {VaultAssetScreen} from '@/features/vault/presentation/VaultAssetScreen';

import {HomeTabs} from './HomeTabs';
import type {Routes} from './routes';

const Stack = createNativeStackNavigator<Routes>();

/** What goes on behind every screen for as long as someone is signed in. */
function Upkeep() {
  useAccountSync();
  useLiveUpdates();
  return <Settler />;
}

export function AppNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Client" component={ClientScreen} />
        <Stack.Screen name="ClientForm" component={ClientFormScreen} />
        <Stack.Screen name="ClientCard" component={ClientCardScreen} />
        <Stack.Screen name="Holding" component={HoldingScreen} />
        <Stack.Screen name="Statement" component={StatementScreen} />
        <Stack.Screen name="DraftReceipt" component={DraftReceiptScreen} />
        <Stack.Screen name="PickClient" component={PickClientScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Prices" component={PricesScreen} />
        <Stack.Screen name="PriceHistory" component={PriceHistoryScreen} />
        <Stack.Screen name="CorrectionForm" component={CorrectionFormScreen} />
        <Stack.Screen name="Correction" component={CorrectionScreen} />
        <Stack.Screen name="Approvals" component={ApprovalsScreen} />
        <Stack.Screen name="VaultAsset" component={VaultAssetScreen} />
        <Stack.Screen name="OwnStock" component={OwnStockScreen} />
        <Stack.Screen name="OwnStockForm" component={OwnStockFormScreen} />
        <Stack.Screen name="PrintDefaults" component={PrintDefaultsScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="ShopSettings" component={ShopSettingsScreen} />
        <Stack.Screen name="Staff" component={StaffScreen} />
        <Stack.Screen name="NewStaff" component={NewStaffScreen} />
        <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="FullExport" component={FullExportScreen} />
      </Stack.Navigator>
      <Upkeep />
    </>
  );
}
