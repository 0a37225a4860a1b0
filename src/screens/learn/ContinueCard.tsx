import { type ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { useCanAccess } from '@/contexts/PremiumContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { findContinueLesson, isLessonComplete } from '@/domain/lessons/curriculumProgress';
import { joinDetails } from '@/domain/text/joinDetails';
import { type Curriculum } from '@/hooks/useLessons';
import { useRootNavigation } from '@/navigation/routes';
import { MIN_TOUCH_SIZE, radius } from '@/theme/spacing';

import { formatLessonCaption } from './lessonCaptions';

interface NextStepCardProps {
  label: string;
  title: string;
  caption: string;
  icon: IconName;
  progress: number;
  onPress: () => void;
}

function ActionIcon({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={useStyles().actionIcon}>
      <Icon name={icon} color="inverse" />
    </View>
  );
}

function NextStepCard({ icon, progress, onPress, ...heading }: NextStepCardProps): ReactElement {
  return (
    <HeroCard action={{ label: `${heading.label}, ${heading.title}, ${heading.caption}`, onPress }}>
      <Row>
        <HeroHeading {...heading} />
        <ActionIcon icon={icon} />
      </Row>
      {progress > 0 && (
        <ProgressBar
          label="Lessons done"
          progress={progress}
          tone={progress === 1 ? 'success' : 'neutral'}
        />
      )}
    </HeroCard>
  );
}

export function ContinueCard({ curriculum }: { curriculum: Curriculum }): ReactElement {
  const navigation = useRootNavigation();
  const canAccess = useCanAccess();
  const lesson = findContinueLesson(curriculum.lessons, canAccess);
  const module = curriculum.modules.find(({ id }) => id === lesson?.moduleId);

  if (!lesson || !module) {
    return (
      <NextStepCard
        label="Curriculum complete"
        title="Now say it out loud"
        caption="Keep it fresh in Practice"
        icon="arrow-forward"
        progress={1}
        onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
      />
    );
  }

  const isLocked = !canAccess(lesson);
  const unlockedLabel = curriculum.lessons.some(isLessonComplete) ? 'Continue' : 'Start here';
  return (
    <NextStepCard
      label={joinDetails(isLocked ? 'Up next' : unlockedLabel, `Module ${module.order}`)}
      title={lesson.title}
      caption={isLocked ? 'Unlock with Premium' : formatLessonCaption(lesson, module)}
      icon={isLocked ? 'lock-closed' : 'arrow-forward'}
      progress={module.progress}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  actionIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
