import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ProgressBar } from '@/components/ProgressBar';
import { QUESTION_CATEGORIES, QUESTION_CATEGORY_LABELS } from '@/domain/questions/question';
import { type CategoryReadiness, READINESS_FORMULA } from '@/domain/readiness/categoryReadiness';
import { useRootNavigation } from '@/navigation/routes';

import { getScoreTone } from './getScoreTone';

export function CategoryScores({ categories }: { categories: CategoryReadiness[] }): ReactElement {
  const navigation = useRootNavigation();
  const unratedCategories = QUESTION_CATEGORIES.filter((category) =>
    categories.every((rated) => rated.category !== category),
  );

  return (
    <>
      <AppText variant="small" color="secondary">
        {READINESS_FORMULA}
      </AppText>
      <ListGroup>
        {categories.map(({ category, score, ratedCount, questionCount }) => (
          <ListItem
            key={category}
            title={QUESTION_CATEGORY_LABELS[category]}
            subtitle={`${score}% · ${ratedCount} of ${questionCount} rated`}
            onPress={() => navigation.navigate('Questions', { category })}
          >
            <ProgressBar label="Score" progress={score / 100} tone={getScoreTone(score)} />
          </ListItem>
        ))}
        {unratedCategories.map((category) => (
          <ListItem
            key={category}
            title={QUESTION_CATEGORY_LABELS[category]}
            subtitle="Not rated yet"
            onPress={() => navigation.navigate('Questions', { category })}
          />
        ))}
      </ListGroup>
    </>
  );
}
