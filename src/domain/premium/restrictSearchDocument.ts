import { type SearchDocument } from '@/domain/search/createSearch';

/** A locked item is searchable by its title alone, so a match never discloses its text. */
export function restrictSearchDocument(
  { title, body }: SearchDocument,
  isUnlocked: boolean,
): SearchDocument {
  return { title, body: isUnlocked ? body : '' };
}
