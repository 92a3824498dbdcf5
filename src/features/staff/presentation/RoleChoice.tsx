import {type Role, ROLES} from '@ayar/core/roles';

import {Row, Rows, Section} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';

import {useWords} from '../words';

export function RoleChoice({value, onChange}: {value: Role; onChange(role: Role): void}) {
  const words = useWords();
  const common = useCommonWords();
  return (
    <Section title={common('role')}>
      <Rows role="radiogroup" aria-label={common('role')}>
        {ROLES.map(role => (
          <Row
            key={role}
            title={common(role)}
            caption={words(role)}
            checked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </Rows>
    </Section>
  );
}
