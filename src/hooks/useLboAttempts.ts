import { useMemo } from 'react';

import { useContent } from '@/contexts/ContentContext';
import {
  answerLboAttempt,
  finishLboAttempt,
  listLboAttempts,
  startLboAttempt,
  updateLboAttempt,
} from '@/database/repositories/lboAttemptRepository';
import { indexById } from '@/domain/collections/collections';
import { type LboAnswers } from '@/domain/lbo/attempts/answerParts';
import { type AttemptRequest } from '@/domain/lbo/attempts/createLboAttempt';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { type LboProgress, listLboProgress } from '@/domain/lbo/attempts/lboProgress';
import { type NoteEdit } from '@/domain/sync/rebaseEdit';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the attempts at prompts that are in the content, oldest first. */
export function useLboAttempts(): LboAttempt[] | undefined {
  const paperLbos = useContent('paperLbos');
  const attempts = useDatabaseQuery(['lboAttempts'], ['lboAttempts'], listLboAttempts);

  return useMemo(() => {
    const paperLbosById = indexById(paperLbos);
    return attempts?.filter(({ lboId }) => paperLbosById.has(lboId));
  }, [attempts, paperLbos]);
}

/** Returns the progress on every prompt, locked ones included, in content order. */
export function useLboProgress(): LboProgress[] | undefined {
  const paperLbos = useContent('paperLbos');
  const attempts = useLboAttempts();
  return useMemo(() => attempts && listLboProgress(paperLbos, attempts), [attempts, paperLbos]);
}

export function useStartLboAttempt(): Mutation<AttemptRequest, string> {
  return useDatabaseMutation(['lboAttempts'], startLboAttempt);
}

export function useFinishLboAttempt(): Mutation<string> {
  return useDatabaseMutation(['lboAttempts'], finishLboAttempt);
}

export function useSaveLboAnswers(id: string): Mutation<LboAnswers> {
  return useDatabaseMutation(['lboAttempts'], (context, answers) =>
    answerLboAttempt(context, id, answers),
  );
}

/** A running attempt does not sync, so its notes need no rebase. */
export function useSaveLboNotes(id: string): Mutation<NoteEdit> {
  return useDatabaseMutation(['lboAttempts'], (context, { text }) =>
    updateLboAttempt(context, id, { notes: text }),
  );
}

export function useSaveLboSelfGrade(id: string): Mutation<number> {
  return useDatabaseMutation(['lboAttempts'], (context, selfGrade) =>
    updateLboAttempt(context, id, { selfGrade }),
  );
}
