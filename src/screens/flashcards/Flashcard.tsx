import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { type Card as CardContent, DECK_LABELS, splitCardBack } from '@/domain/flashcards/card';
import { radius, spacing } from '@/theme/spacing';

const FLIP_DURATION_MS = 220;
const MAX_DISPLAY_ANSWER_LENGTH = 24;

interface FlashcardProps {
  card: CardContent;
  isFlipped: boolean;
  onFlip: () => void;
}

/** Fills the height of a `ScrollScreen`. */
export function Flashcard({ card, isFlipped, onFlip }: FlashcardProps): ReactElement {
  const { answer, explanation } = splitCardBack(card);
  // The new face starts edge-on and turns to the viewer, so only one face is ever rendered.
  const flipProgress = useSharedValue(Number(isFlipped));
  const flipStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1200 },
      { rotateY: `${(flipProgress.get() - Number(isFlipped)) * 90}deg` },
    ],
  }));

  useEffect(() => {
    flipProgress.set(withTiming(Number(isFlipped), { duration: FLIP_DURATION_MS }));
  }, [flipProgress, isFlipped]);

  return (
    <Animated.View style={[styles.container, flipStyle]}>
      <Card
        action={{ label: isFlipped ? `${answer}. ${explanation}` : card.front, onPress: onFlip }}
        style={styles.card}
      >
        <AppText variant="label" color="secondary">
          {isFlipped ? 'Answer' : DECK_LABELS[card.deck]}
        </AppText>
        {isFlipped ? (
          <>
            <AppText color="secondary">{card.front}</AppText>
            <Divider />
            <AppText variant={answer.length > MAX_DISPLAY_ANSWER_LENGTH ? 'title' : 'display'}>
              {answer}
            </AppText>
            <AppText>{explanation}</AppText>
          </>
        ) : (
          <>
            <AppText variant="title">{card.front}</AppText>
            <AppText variant="caption" color="secondary">
              Answer it aloud, then tap to flip.
            </AppText>
          </>
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radius.sheet,
  },
});
