import {PAPERS} from '@ayar/core/api/records';
import {LANGUAGE_NAMES, LANGUAGES} from '@ayar/core/text/language';

import {usePaperName} from '@/components/form';
import {Chips, Rows, Screen, Section, SwitchRow} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {prefer, usePreferences} from '@/store/preferences';
import {useAccount} from '@/store/session';

import {useWords} from '../words';

export function PrintDefaultsScreen() {
  const words = useWords();
  const common = useCommonWords();
  const paperName = usePaperName();
  const {shop} = useAccount();
  const chosen = usePreferences();
  return (
    <Screen title={words('defaults')} subtitle={words('onThisPhone')}>
      <Section title={common('paper')}>
        <Chips
          label={common('paper')}
          options={[null, ...PAPERS]}
          value={chosen.paper}
          nameOf={paper => (paper ? paperName(paper) : words('shopsPaper', {paper: paperName(shop.defaultPaper)}))}
          onChange={paper => prefer({paper})}
        />
      </Section>
      <Section title={words('paperLanguage')}>
        <Chips
          label={words('paperLanguage')}
          options={[null, ...LANGUAGES]}
          value={chosen.paperLanguage}
          nameOf={language => (language ? LANGUAGE_NAMES[language] : words('screensLanguage'))}
          onChange={paperLanguage => prefer({paperLanguage})}
        />
      </Section>
      <Rows>
        <SwitchRow
          title={words('printBalance')}
          caption={words('printBalanceHint')}
          on={chosen.printBalance}
          onChange={printBalance => prefer({printBalance})}
        />
      </Rows>
    </Screen>
  );
}
