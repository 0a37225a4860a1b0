import { type Content, contentSchema } from '@/domain/content/content';
import { bundledContent } from '@/services/content/bundledContent';

/** Reads all that `npm run content:build` wrote to assets/content/. */
export function readBuiltContent(): Content {
  const entries = Object.entries(bundledContent).map(([key, loadPart]) => [key, loadPart()]);
  return contentSchema.parse(Object.fromEntries(entries));
}
