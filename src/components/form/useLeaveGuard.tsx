import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

import {DiscardSheet, useCheer} from '@/components/ui';

/** Asks before a screen with unsaved typing is left, by any way back. Render `sheet`. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const cheer = useCheer();
  const released = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(unsaved, ({data}) =>
    released.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  const discard = (action: NavigationAction) => () => {
    setLeaving(undefined);
    navigation.dispatch(action);
    onDiscard?.();
  };
  return {
    sheet: leaving && <DiscardSheet onConfirm={discard(leaving)} onClose={() => setLeaving(undefined)} />,
    /** Says that the work was saved, and leaves without asking. */
    finish(message: string, leave: () => void = navigation.goBack) {
      released.current = true;
      cheer(message);
      leave();
    },
  };
}
