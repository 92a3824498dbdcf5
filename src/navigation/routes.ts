import type {Asset} from '@ayar/core/ledger/assets';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

/** Which of the draft receipt's two clients is being chosen. */
export type Side = 'clientId' | 'toClientId';

export type TabRoutes = Record<'Clients' | 'NewReceipt' | 'Vault' | 'Reports' | 'More', undefined>;

export type Routes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Client: {id: string};
  ClientForm: {id?: string; name?: string; pickAs?: Side};
  ClientCard: {id: string};
  Holding: {id: string; asset: Asset};
  Statement: {id: string};
  DraftReceipt: undefined;
  PickClient: {side: Side};
  Receipt: {id: string};
  Scan: {pickAs?: Side};
  Prices: {returnWhenSaved?: boolean};
  PriceHistory: undefined;
  CorrectionForm: {receiptId: string};
  Correction: {id: string};
  Approvals: undefined;
  VaultAsset: {asset: Asset};
  OwnStock: undefined;
  OwnStockForm: {asset?: Asset};
  PrintDefaults: undefined;
  Notifications: undefined;
  ChangePassword: undefined;
  ShopSettings: undefined;
  Staff: undefined;
  NewStaff: undefined;
  StaffMember: {uid: string};
  Activity: undefined;
  FullExport: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // React Navigation types `useNavigation` through this global.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
