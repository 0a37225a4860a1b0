import { z } from 'zod';

import {
  type Question,
  questionSchema,
  type Track,
  TRACK_CATEGORIES,
  TRACKS,
} from '@/domain/questions/question';

import { readJsonFile } from './readContentFile';

const authoredQuestionsSchema = z.array(questionSchema.omit({ track: true, category: true }));

/** A track lists its free questions first. */
function buildTrack(track: Track): Question[] {
  const questions = TRACK_CATEGORIES[track].flatMap((category) =>
    readJsonFile(`content/questions/${track}-${category}.json`, authoredQuestionsSchema).map(
      (question) => ({ ...question, track, category }),
    ),
  );
  return questions.sort((first, second) => Number(second.free) - Number(first.free));
}

export function buildQuestions(): Question[] {
  return TRACKS.flatMap(buildTrack);
}
