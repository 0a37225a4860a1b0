import { type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { isLessonComplete } from '@/domain/lessons/curriculumProgress';
import { formatCount } from '@/domain/text/formatCount';
import { type Curriculum, useCurriculum } from '@/hooks/useLessons';
import { useRootNavigation } from '@/navigation/routes';

import { ContinueCard } from './ContinueCard';
import { ModuleRow } from './ModuleRow';
import { NextEventRow } from './NextEventRow';
import { TodayStrip } from './TodayStrip';
import { TabScrollScreen } from '../common/TabScrollScreen';

function getCaption({ modules, lessons }: Curriculum): string {
  const completedCount = lessons.filter(isLessonComplete).length;
  const lessonTotal = formatCount(lessons.length, 'lesson');
  return completedCount === 0
    ? `${lessonTotal} in ${formatCount(modules.length, 'module')}`
    : `${completedCount} of ${lessonTotal} done`;
}

export function LearnScreen(): ReactElement | null {
  const navigation = useRootNavigation();
  const curriculum = useCurriculum();
  if (!curriculum) return null;

  return (
    <TabScrollScreen
      header={
        <LargeTitleBar title="Learn" caption={getCaption(curriculum)}>
          <IconButton
            icon="search-outline"
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
        </LargeTitleBar>
      }
    >
      <ContinueCard curriculum={curriculum} />
      <TodayStrip />
      <NextEventRow />
      <Section title="Curriculum">
        <ListGroup>
          {curriculum.modules.map((module) => (
            <ModuleRow key={module.id} module={module} />
          ))}
        </ListGroup>
      </Section>
    </TabScrollScreen>
  );
}
