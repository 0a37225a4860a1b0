import { type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Column, Row } from '@/components/Layout';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { toOptions } from '@/components/options';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { isTerminalStage } from '@/domain/pipeline/stage';
import { formatCount } from '@/domain/text/formatCount';
import { joinDetails } from '@/domain/text/joinDetails';
import { useDueFollowUpCount } from '@/hooks/useAgenda';
import { useEntrySummaries } from '@/hooks/usePipeline';
import { useDeviceSettings, useUpdateDeviceSettings } from '@/hooks/useSettings';
import { useRootNavigation } from '@/navigation/routes';

import { KanbanBoard } from './KanbanBoard';
import { PipelineList } from './PipelineList';
import { TabScrollScreen } from '../common/TabScrollScreen';

const VIEW_OPTIONS = toOptions(['list', 'kanban'], { list: 'List', kanban: 'Kanban' });

export function PipelineScreen(): ReactElement | null {
  const navigation = useRootNavigation();
  const entries = useEntrySummaries();
  const dueCount = useDueFollowUpCount();
  const view = useDeviceSettings()?.pipelineView;
  const updateSettings = useUpdateDeviceSettings();
  if (!entries || !view || dueCount === undefined) return null;

  const activeCount = entries.filter((entry) => !isTerminalStage(entry.stage)).length;
  const caption = joinDetails(
    entries.length > 0 && `${activeCount} active`,
    dueCount > 0 && `${formatCount(dueCount, 'follow-up')} due`,
  );
  const titleBar = (
    <LargeTitleBar title="Pipeline" caption={caption || 'From target to offer'}>
      <Row gap="sm">
        <IconButton
          icon="people-outline"
          label="Contacts"
          onPress={() => navigation.navigate('Contacts')}
        />
        <IconButton
          variant="filled"
          icon="add"
          label="Add firm"
          onPress={() => navigation.navigate('NewEntry')}
        />
      </Row>
    </LargeTitleBar>
  );

  if (entries.length === 0) {
    return (
      <TabScrollScreen header={titleBar}>
        {dueCount > 0 && (
          <ListGroup>
            <ListItem
              icon="calendar-outline"
              title="Agenda"
              onPress={() => navigation.navigate('Agenda')}
            />
          </ListGroup>
        )}
        <EmptyState
          icon="funnel-outline"
          message="No firms yet — add one from the directory."
          action={{
            label: 'Browse firms',
            onPress: () => navigation.navigate('Tabs', { screen: 'Firms' }),
          }}
        />
      </TabScrollScreen>
    );
  }

  return (
    <Screen
      header={
        <>
          {titleBar}
          <Row gap="sm">
            <Column isFlexible>
              <SegmentedControl
                label="View"
                options={VIEW_OPTIONS}
                value={view}
                onChange={(pipelineView) => updateSettings({ pipelineView })}
              />
            </Column>
            <IconButton
              icon="calendar-outline"
              label="Agenda"
              onPress={() => navigation.navigate('Agenda')}
            />
          </Row>
        </>
      }
    >
      {view === 'list' ? <PipelineList entries={entries} /> : <KanbanBoard entries={entries} />}
    </Screen>
  );
}
