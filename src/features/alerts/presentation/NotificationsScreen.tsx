import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Settings from 'lucide-react-native/icons/settings';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';

import {Button, IconTile, Notice, Rows, Screen, SwitchRow} from '@/components/ui';
import {usePermission} from '@/hooks/usePermission';
import {useCommonWords} from '@/i18n/common';
import {useServices} from '@/services';
import {prefer, usePreferences} from '@/store/preferences';
import {useCan} from '@/store/session';

import {raiseAlert} from '../data/alert';
import {useWords} from '../words';

export function NotificationsScreen() {
  const words = useWords();
  const common = useCommonWords();
  const services = useServices();
  const chosen = usePreferences();
  const approver = useCan('decideCorrections');
  const {state, ask, openSettings} = usePermission('notifications');
  const {background} = services.notifier;

  return (
    <Screen title={words('title')}>
      {state === 'granted' ? (
        <Notice tone="in" icon={BellRing} message={words('allowed')} />
      ) : (
        <Notice tone="out" icon={BellOff} message={words('notAllowed')} />
      )}
      <Rows>
        <SwitchRow
          lead={<IconTile glyph={Volume2} />}
          title={words('sound')}
          on={chosen.sound}
          onChange={sound => prefer({sound})}
        />
        <SwitchRow
          lead={<IconTile glyph={Vibrate} />}
          title={words('vibration')}
          on={chosen.vibration}
          onChange={vibration => prefer({vibration})}
        />
        {background && approver && (
          <SwitchRow
            lead={<IconTile glyph={RadioTower} />}
            title={words('stayConnected')}
            caption={words('stayConnectedHint')}
            on={chosen.stayConnected}
            onChange={stayConnected => prefer({stayConnected})}
          />
        )}
      </Rows>
      {!background && <Notice message={words('onlyWhileOpen')} />}
      {state === 'askable' && <Button icon={BellRing} title={words('allow')} onPress={ask} />}
      {state === 'granted' && (
        <Button
          icon={BellRing}
          title={words('test')}
          onPress={() => void raiseAlert(services, {title: words('testTitle'), body: words('testBody')})}
        />
      )}
      <Button variant="secondary" icon={Settings} title={common('openSettings')} onPress={openSettings} />
    </Screen>
  );
}
