import { StackActions, useNavigation } from '@react-navigation/native';

import { type RecordLink } from '@/domain/agenda/agendaItem';

import { type RootParamList } from './routes';

/** Returns a function that pushes a record's screen. The screen beneath keeps what is typed in it. */
export function useOpenRecord(): (link: RecordLink) => void {
  const navigation = useNavigation();

  function pushScreen<Name extends keyof RootParamList>(
    name: Name,
    params: RootParamList[Name],
  ): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  return ({ type, id }) => {
    if (type === 'entry') pushScreen('Entry', { entryId: id });
    else if (type === 'contact') pushScreen('Contact', { contactId: id });
    else pushScreen('Event', { eventId: id });
  };
}
