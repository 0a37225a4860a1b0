import { type SearchDocument } from '@/domain/search/createSearch';

import { type Lesson } from './lesson';

export function getLessonSearchDocument({ title, body }: Lesson): SearchDocument {
  return { title, body };
}
