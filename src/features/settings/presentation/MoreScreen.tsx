import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Coins from 'lucide-react-native/icons/coins';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {View} from 'react-native';

import {LanguageChoice} from '@/components/form';
import {Avatar, ConfirmSheet, CountBadge, Hero, LinkRow, Rows, Screen, Section, Text} from '@/components/ui';
import {useWords as useAlertWords} from '@/features/alerts/words';
import {signOut} from '@/features/auth/data/signIn';
import {useDisputes} from '@/features/corrections/data/disputes';
import {useWords as useCorrectionWords} from '@/features/corrections/words';
import {useWords as useExportWords} from '@/features/exports/words';
import {useWords as usePaperWords} from '@/features/paper/words';
import {ClientsExport} from '@/features/reports/presentation/ClientsExport';
import {useWords as useScanWords} from '@/features/scan/words';
import {useWords as useStaffWords} from '@/features/staff/words';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import {useServices} from '@/services';
import {useAccount, useCan} from '@/store/session';

import {useWords} from '../words';

function WhoIsSignedIn() {
  const common = useCommonWords();
  const figures = useFigures();
  const {staff, shop} = useAccount();
  return (
    <Hero className="flex-row items-center py-3.5">
      <Avatar name={staff.name} />
      <View className="flex-1">
        <Text variant="heading" colour="gold">
          {staff.name}
        </Text>
        <Text variant="caption" colour="white">
          {dotted(common(staff.role), figures.name(shop.name))}
        </Text>
        <Text variant="caption" colour="mist">
          {figures.ltr(staff.email)}
        </Text>
      </View>
    </Hero>
  );
}

function DailyLinks() {
  const {navigate} = useNavigation();
  return (
    <Rows>
      <LinkRow icon={Coins} title={useCommonWords()('prices')} onPress={() => navigate('Prices', {})} />
      <LinkRow
        icon={ClipboardCheck}
        title={useCorrectionWords()(useCan('decideCorrections') ? 'approvals' : 'myRequests')}
        trail={<CountBadge count={useDisputes().toDecide} />}
        onPress={() => navigate('Approvals')}
      />
      <LinkRow icon={ScanLine} title={useScanWords()('title')} onPress={() => navigate('Scan', {})} />
      {useCan('readReports') && <ClientsExport />}
    </Rows>
  );
}

function OwnerLinks() {
  const words = useWords();
  const {navigate} = useNavigation();
  return (
    <Section title={words('theShop')}>
      <Rows>
        <LinkRow icon={Store} title={words('shopSettings')} onPress={() => navigate('ShopSettings')} />
        <LinkRow icon={Users} title={useStaffWords()('title')} onPress={() => navigate('Staff')} />
        <LinkRow icon={ScrollText} title={words('activity')} onPress={() => navigate('Activity')} />
        <LinkRow icon={DatabaseBackup} title={useExportWords()('full')} onPress={() => navigate('FullExport')} />
      </Rows>
    </Section>
  );
}

export function MoreScreen() {
  const words = useWords();
  const common = useCommonWords();
  const services = useServices();
  const {navigate} = useNavigation();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title={common('More')}>
      <WhoIsSignedIn />
      <DailyLinks />
      <Section title={words('thisPhone')}>
        <LanguageChoice />
        <Rows>
          <LinkRow icon={Printer} title={usePaperWords()('defaults')} onPress={() => navigate('PrintDefaults')} />
          <LinkRow icon={Bell} title={useAlertWords()('title')} onPress={() => navigate('Notifications')} />
        </Rows>
      </Section>
      {useCan('runShop') && <OwnerLinks />}
      <Section title={words('account')}>
        <Rows>
          <LinkRow icon={KeyRound} title={words('changePassword')} onPress={() => navigate('ChangePassword')} />
          <LinkRow icon={LogOut} title={words('signOut')} titleColour="out" onPress={() => setLeaving(true)} />
        </Rows>
      </Section>
      {leaving && (
        <ConfirmSheet
          danger
          title={words('signOut')}
          message={words('signOutHint')}
          confirm={words('signOut')}
          onConfirm={() => signOut(services)}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
