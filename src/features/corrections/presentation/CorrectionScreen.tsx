import {useApiQuery} from '@/api/queries';
import {Awaiting, Screen} from '@/components/ui';
import type {ScreenProps} from '@/navigation/routes';

import {useWords} from '../words';
import {CorrectionCard} from './CorrectionCard';

/** The one request that an alert was about. */
export function CorrectionScreen({route}: ScreenProps<'Correction'>) {
  const query = useApiQuery('getCorrection', {params: route.params});
  return (
    <Screen title={useWords()('request')}>
      {query.data ? <CorrectionCard request={query.data} /> : <Awaiting query={query} />}
    </Screen>
  );
}
