import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

import {useLeaveGuard} from '@/components/form';
import {DiscardSheet, useCheer} from '@/components/ui';
import type {ScreenProps} from '@/navigation/routes';

import {blankDraft, replaceDraft, useDesk} from '../data/draftStore';
import {hasTyping} from '../domain/draft';
import {DraftPage} from './DraftPage';

const useUnsaved = () => useDesk(({draft, phase}) => phase === 'editing' && hasTyping(draft));

/** The tab. Its draft waits while other tabs are used; only Android's back button, or Clear, asks to drop it. */
export function NewReceiptScreen() {
  const navigation = useNavigation();
  const cheer = useCheer();
  const unsaved = useUnsaved();
  const [asking, setAsking] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!unsaved || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setAsking(true);
        return true;
      });
      return () => back.remove();
    }, [unsaved]),
  );

  function saved(id: string, message: string) {
    cheer(message);
    navigation.navigate('Receipt', {id});
  }
  function clear() {
    setAsking(false);
    replaceDraft(blankDraft());
  }

  return (
    <DraftPage onClear={unsaved ? () => setAsking(true) : clear} onSaved={saved}>
      {asking && <DiscardSheet onConfirm={clear} onClose={() => setAsking(false)} />}
    </DraftPage>
  );
}

/** Opened from a client's page, to which going back from the saved receipt returns. */
export function DraftReceiptScreen({navigation}: ScreenProps<'DraftReceipt'>) {
  const guard = useLeaveGuard(useUnsaved(), () => replaceDraft(blankDraft()));
  return (
    <DraftPage autoFocus onSaved={(id, message) => guard.finish(message, () => navigation.replace('Receipt', {id}))}>
      {guard.sheet}
    </DraftPage>
  );
}
