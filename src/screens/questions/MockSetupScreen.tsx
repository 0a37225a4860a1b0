import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { IconCircle } from '@/components/IconCircle';
import { Row } from '@/components/Layout';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useContent } from '@/contexts/ContentContext';
import { useCanAccess } from '@/contexts/PremiumContext';
import { MOCK_QUESTION_COUNT, sampleQuestionIds } from '@/domain/questions/mockInterview';
import { type QuestionCategory, TRACK_CATEGORIES, TRACKS } from '@/domain/questions/question';
import { createQuestionFilter } from '@/domain/questions/questionFilter';
import { formatCount } from '@/domain/text/formatCount';
import { type ScreenProps } from '@/navigation/routes';

import { CategoryPicker } from './CategoryPicker';
import { useStartInterview } from './useStartInterview';
import { ScreenHeader } from '../common/ScreenHeader';

export function MockSetupScreen({ navigation, route }: ScreenProps<'MockSetup'>): ReactElement {
  const canAccess = useCanAccess();
  const startInterview = useStartInterview();
  const [categories, setCategories] = useState((): readonly QuestionCategory[] => {
    const { track, category } = createQuestionFilter(route.params);
    return category ? [category] : TRACK_CATEGORIES[track];
  });
  const questions = useContent('questions').filter(({ category }) => categories.includes(category));
  const unlockedQuestions = questions.filter(canAccess);
  const lockedCount = questions.length - unlockedQuestions.length;
  const questionCount = Math.min(unlockedQuestions.length, MOCK_QUESTION_COUNT);
  const hasSelection = categories.length > 0;
  const unlockAction = { label: 'Unlock', onPress: () => navigation.navigate('Paywall') };

  function handleStart(): void {
    startInterview({ questionIds: sampleQuestionIds(unlockedQuestions, Math.random) });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Mock interview" />}
      footer={
        <>
          {hasSelection && questionCount < MOCK_QUESTION_COUNT && (
            <Banner
              tone="info"
              icon="information-circle-outline"
              title={`Only ${formatCount(questionCount, 'question')} available`}
              message={`Start with these, or add a category to reach ${MOCK_QUESTION_COUNT}.`}
              action={lockedCount > 0 ? unlockAction : undefined}
            />
          )}
          <Button
            icon="play"
            label="Start interview"
            isDisabled={questionCount === 0}
            onPress={handleStart}
          />
        </>
      }
    >
      <HeroCard>
        <Row>
          <HeroHeading
            label={hasSelection ? `${unlockedQuestions.length} available` : 'Nothing selected'}
            title={hasSelection ? formatCount(questionCount, 'question') : 'Pick a category'}
            caption="Drawn at random and timed. Answer aloud, then rate yourself."
          />
          <IconCircle icon="stopwatch-outline" size={56} />
        </Row>
      </HeroCard>
      {TRACKS.map((track) => (
        <CategoryPicker key={track} track={track} value={categories} onChange={setCategories} />
      ))}
    </ScrollScreen>
  );
}
