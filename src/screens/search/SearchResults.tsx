import { memo, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ExpandableListGroup } from '@/components/ExpandableListGroup';
import { Section } from '@/components/Section';
import { DECK_LABELS } from '@/domain/flashcards/card';
import { joinDetails } from '@/domain/text/joinDetails';
import { useGlobalSearch } from '@/hooks/useGlobalSearch';
import { useQuestionStatuses } from '@/hooks/useQuestions';
import { useRootNavigation } from '@/navigation/routes';

import { ContentResultRow } from './ContentResultRow';
import { ContactRow } from '../contacts/ContactRow';
import { FirmRow } from '../firms/FirmRow';
import { formatReadingTime } from '../learn/lessonCaptions';
import { QuestionRow } from '../questions/QuestionRow';

function ResultGroup({
  title,
  children,
}: {
  title: string;
  children: ReactElement[];
}): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <Section variant="label" title={`${title} · ${children.length}`}>
      <ExpandableListGroup>{children}</ExpandableListGroup>
    </Section>
  );
}

interface SearchResultsProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export const SearchResults = memo(function SearchResults({
  query,
  onChangeQuery,
}: SearchResultsProps): ReactElement {
  const navigation = useRootNavigation();
  const matches = useGlobalSearch(query);
  const getStatus = useQuestionStatuses();

  if (query.trim() === '' || !getStatus) {
    return (
      <EmptyState
        icon="search-outline"
        message="Search every lesson, question, flashcard, firm and contact."
      />
    );
  }
  if (Object.values(matches).every((items) => items.length === 0)) {
    return (
      <EmptyState
        icon="search-outline"
        message={`Nothing matches “${query.trim()}”.`}
        action={{ label: 'Start over', onPress: () => onChangeQuery('') }}
      />
    );
  }

  return (
    <>
      <ResultGroup title="Firms">
        {matches.firms.map((firm) => (
          <FirmRow key={firm.id} firm={firm} />
        ))}
      </ResultGroup>
      <ResultGroup title="Contacts">
        {matches.contacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            subtitle={joinDetails(contact.role, contact.company)}
          />
        ))}
      </ResultGroup>
      <ResultGroup title="Lessons">
        {matches.lessons.map((lesson) => (
          <ContentResultRow
            key={lesson.id}
            item={lesson}
            icon="book-outline"
            title={lesson.title}
            caption={formatReadingTime(lesson)}
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          />
        ))}
      </ResultGroup>
      <ResultGroup title="Questions">
        {matches.questions.map((question) => (
          <QuestionRow key={question.id} question={question} status={getStatus(question.id)} />
        ))}
      </ResultGroup>
      <ResultGroup title="Flashcards">
        {matches.cards.map((card) => (
          <ContentResultRow
            key={card.id}
            item={card}
            icon="albums-outline"
            title={card.front}
            caption={DECK_LABELS[card.deck]}
            onPress={() => navigation.navigate('Flashcard', { cardId: card.id })}
          />
        ))}
      </ResultGroup>
    </>
  );
});
