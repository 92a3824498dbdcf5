import type {Activity, FieldValue} from '@ayar/core/api/records';
import {ROLES} from '@ayar/core/roles';
import {dotted} from '@ayar/core/text/figures';
import {fieldTerm} from '@ayar/core/text/terms';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Store from 'lucide-react-native/icons/store';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {View} from 'react-native';

import {useApiPages} from '@/api/queries';
import {Card, Icon, IconTile, List, Row, Screen, Text} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {NO_FIGURE, useDates, useFigures} from '@/i18n/formats';

import {useWords} from '../words';

const LOOKS = {
  'client.created': ['clientCreated', UserPlus],
  'client.changed': ['clientChanged', UserPen],
  'client.deleted': ['clientDeleted', UserMinus],
  'staff.created': ['staffCreated', UserPlus],
  'staff.changed': ['staffChanged', UserCog],
  'staff.passwordChanged': ['passwordChanged', KeyRound],
  'staff.signedOut': ['staffSignedOut', LogOut],
  'shop.changed': ['shopChanged', Store],
  'shop.exported': ['shopExported', DatabaseBackup],
} as const;

function ActivityCard({deed: {action, subjectName, changes, at, byName}}: {deed: Activity}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const dates = useDates();
  const [title, glyph] = LOOKS[action];

  function shown(field: string, value: FieldValue): string {
    if (typeof value === 'boolean') return words(value ? 'yes' : 'no');
    const role = field === 'role' && ROLES.find(name => name === value);
    return role ? common(role) : value === null ? NO_FIGURE : figures.name(value);
  }
  const changed = action.endsWith('.changed');

  return (
    <Card className="gap-1 pb-2.5 pt-1">
      <Row lead={<IconTile glyph={glyph} />} title={words(title)} caption={subjectName} className="pb-0" />
      {changes
        .filter(({field, from, to}) => changed || (field !== 'name' && typeof (to ?? from) === 'string'))
        .map(({field, from, to}) => (
          <View key={field} className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption">{`${field === 'archived' ? common(field) : field === 'active' ? words(field) : fieldTerm(field, figures.language)}:`}</Text>
            {changed && (
              <Text variant="caption" className="shrink">
                {shown(field, from)}
              </Text>
            )}
            {changed && <Icon directional glyph={ArrowRight} colour="muted" size={14} />}
            <Text variant="label" className="shrink">
              {shown(field, changed ? to : (to ?? from))}
            </Text>
          </View>
        ))}
      <Text variant="caption">
        {dotted(dates.dateTime(at), common('by', {name: byName ? figures.name(byName) : words('provider')}))}
      </Text>
    </Card>
  );
}

export function ActivityScreen() {
  const {query, items} = useApiPages('listActivity', {query: {}});
  return (
    <Screen list title={useWords()('activity')}>
      <List query={query} items={items} keyOf={deed => deed.id} render={deed => <ActivityCard deed={deed} />} />
    </Screen>
  );
}
