import { useContent } from '@/contexts/ContentContext';
import { type ContactSummary, getContactSearchDocument } from '@/domain/contacts/contactSummary';
import { type Firm, getFirmSearchDocument } from '@/domain/firms/firm';
import { type Card, getCardSearchDocument } from '@/domain/flashcards/card';
import { getLessonSearchDocument } from '@/domain/lessons/getLessonSearchDocument';
import { type Lesson } from '@/domain/lessons/lesson';
import { type Question } from '@/domain/questions/question';

import { useContactSummaries } from './useContacts';
import { useContentSearch } from './useContentSearch';
import { useQuestionSearch } from './useQuestions';
import { useSearch } from './useSearch';

const NO_CONTACTS: ContactSummary[] = [];

interface SearchMatches {
  lessons: readonly Lesson[];
  questions: readonly Question[];
  cards: readonly Card[];
  firms: readonly Firm[];
  contacts: readonly ContactSummary[];
}

export function useGlobalSearch(query: string): SearchMatches {
  return {
    lessons: useContentSearch(useContent('lessons'), getLessonSearchDocument, query),
    questions: useQuestionSearch(query),
    cards: useContentSearch(useContent('cards'), getCardSearchDocument, query),
    firms: useSearch(useContent('firms'), getFirmSearchDocument, query),
    contacts: useSearch(useContactSummaries() ?? NO_CONTACTS, getContactSearchDocument, query),
  };
}
