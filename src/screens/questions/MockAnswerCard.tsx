import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Column } from '@/components/Layout';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { formatTimer } from '@/domain/dates/formatDuration';
import { listMissedKeyPoints, type MockAnswer } from '@/domain/questions/mockInterview';
import { joinDetails } from '@/domain/text/joinDetails';
import { useRootNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { RATING_BADGES } from './ratingBadges';

export function MockAnswerCard({ answer }: { answer: MockAnswer }): ReactElement {
  const navigation = useRootNavigation();
  const { question, rating, durationSec } = answer;
  const missedKeyPoints = listMissedKeyPoints(answer);

  return (
    <ListGroup>
      <ListItem
        title={question.prompt}
        subtitle={joinDetails(
          `Answered in ${formatTimer(durationSec)}`,
          missedKeyPoints.length === 0 && 'Every key point hit',
        )}
        maxLineCount={3}
        status={RATING_BADGES[rating]}
        onPress={() => navigation.navigate('Question', { questionId: question.id })}
      />
      {missedKeyPoints.length > 0 && (
        <Column gap="md" style={styles.keyPoints}>
          <AppText variant="label" color="secondary">
            Key points missed
          </AppText>
          <BulletList items={missedKeyPoints} icon="remove-circle-outline" color="secondary" />
        </Column>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  keyPoints: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
