import {foldDigits} from '@ayar/core/text/digits';
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {type PropsWithChildren, useMemo, useState} from 'react';

import {Button, EmptyState} from '@/components/ui';
import type {Side} from '@/navigation/routes';
import {useCan} from '@/store/session';

import {type Listing, search} from '../domain/search';
import {useWords} from '../words';

/** Searches the active clients, or the archived ones. `hidden` counts the other kind's matches when there are none. */
export function useClientSearch(listings: readonly Listing[], archived = false) {
  const [typed, setTyped] = useState('');
  const shown = useMemo(() => listings.filter(({client}) => client.archived === archived), [listings, archived]);
  const found = useMemo(() => {
    const matches = search(shown, typed);
    return {
      matches,
      hidden: matches.length === 0 && shown.length < listings.length ? search(listings, typed).length : 0,
    };
  }, [listings, shown, typed]);
  return {typed, setTyped, ...found};
}

export function NoClients({
  firstEver,
  typed,
  pickAs,
  children,
}: PropsWithChildren<{firstEver: boolean; typed: string; pickAs?: Side}>) {
  const words = useWords();
  const navigation = useNavigation();
  const name = /\d/.test(foldDigits(typed)) ? undefined : typed;
  return (
    <EmptyState
      icon={firstEver ? Users : SearchX}
      title={words(firstEver ? 'none' : 'noMatch')}
      hint={words(firstEver ? 'noneHint' : 'noMatchHint')}>
      {children}
      {useCan('keepClients') && (
        <Button
          icon={Plus}
          title={words('addClient')}
          onPress={() => navigation.navigate('ClientForm', {name, pickAs})}
        />
      )}
    </EmptyState>
  );
}
