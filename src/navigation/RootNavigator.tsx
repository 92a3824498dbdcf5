import {DefaultTheme, NavigationContainer} from '@react-navigation/native';

import {SignInScreen} from '@/features/auth/presentation/SignInScreen';
import {useDirection} from '@/i18n/formats';
import {Workspace} from '@/providers/Workspace';
import {useSession} from '@/store/session';
import {useColours} from '@/theme/colours';

import {AppNavigator} from './AppNavigator';

/** The session picks what shows. A new person, or a new role, starts from a clean workspace. */
export function RootNavigator() {
  const account = useSession(state => state.account);
  const direction = useDirection();
  const {background} = useColours();
  if (!account) return <SignInScreen />;
  return (
    <Workspace key={account.staff.uid + account.staff.role} account={account}>
      <NavigationContainer
        direction={direction}
        documentTitle={{enabled: false}}
        theme={{...DefaultTheme, colors: {...DefaultTheme.colors, background}}}>
        <AppNavigator />
      </NavigationContainer>
    </Workspace>
  );
}
