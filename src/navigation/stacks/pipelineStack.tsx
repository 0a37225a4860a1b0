import { AgendaScreen } from '@/screens/agenda/AgendaScreen';
import { EditEventScreen } from '@/screens/events/EditEventScreen';
import { EventScreen } from '@/screens/events/EventScreen';
import { NewEventScreen } from '@/screens/events/NewEventScreen';
import { EditEntryScreen } from '@/screens/pipeline/EditEntryScreen';
import { EntryScreen } from '@/screens/pipeline/EntryScreen';
import { NewEntryScreen } from '@/screens/pipeline/NewEntryScreen';

import { type LinkPaths, RootStack } from '../routes';

export type PipelineParamList = {
  Entry: { entryId: string };
  NewEntry: undefined;
  EditEntry: { entryId: string; focus?: 'notes' };
  Agenda: undefined;
  Event: { eventId: string };
  NewEvent: { entryId: string };
  EditEvent: { eventId: string };
};

export const pipelinePaths: LinkPaths = {
  Entry: 'pipeline/:entryId',
  NewEntry: 'pipeline/new',
  EditEntry: 'pipeline/:entryId/edit',
  Agenda: 'agenda',
  Event: 'events/:eventId',
  NewEvent: 'pipeline/:entryId/events/new',
  EditEvent: 'events/:eventId/edit',
};

export const pipelineScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Entry" component={EntryScreen} />
    <RootStack.Screen name="NewEntry" component={NewEntryScreen} />
    <RootStack.Screen name="EditEntry" component={EditEntryScreen} />
    <RootStack.Screen name="Agenda" component={AgendaScreen} />
    <RootStack.Screen name="Event" component={EventScreen} />
    <RootStack.Screen name="NewEvent" component={NewEventScreen} />
    <RootStack.Screen name="EditEvent" component={EditEventScreen} />
  </RootStack.Group>
);
