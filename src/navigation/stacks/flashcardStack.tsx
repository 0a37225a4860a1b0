import { type Deck } from '@/domain/flashcards/card';
import { DeckListScreen } from '@/screens/flashcards/DeckListScreen';
import { FlashcardScreen } from '@/screens/flashcards/FlashcardScreen';
import { ReviewScreen } from '@/screens/flashcards/ReviewScreen';

import { type LinkPaths, RootStack } from '../routes';

export type FlashcardParamList = {
  Flashcards: undefined;
  Flashcard: { cardId: string };
  /** Reviews every deck when `deck` is omitted. */
  Review: { deck?: Deck } | undefined;
};

export const flashcardPaths: LinkPaths = {
  Flashcards: 'flashcards',
  Flashcard: 'cards/:cardId',
  Review: 'flashcards/review',
};

export const flashcardScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Flashcards" component={DeckListScreen} />
    <RootStack.Screen name="Flashcard" component={FlashcardScreen} />
    <RootStack.Screen name="Review" component={ReviewScreen} />
  </RootStack.Group>
);
