import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Side} from '@/navigation/routes';

import {editDraft} from '../data/draftStore';

/** What choosing a client does: fills a side of the draft and returns to it, or else opens the client's page. */
export function usePickClient(side: Side | undefined): (client: {id: string}) => void {
  const navigation = useNavigation();
  return useCallback(
    ({id}) => {
      if (!side) return navigation.dispatch(StackActions.replace('Client', {id}));
      editDraft({[side]: id});
      const names = navigation.getState()?.routes.map(route => route.name) ?? [];
      navigation.dispatch(StackActions.pop(names.at(-2) === 'PickClient' ? 2 : 1));
    },
    [navigation, side],
  );
}
