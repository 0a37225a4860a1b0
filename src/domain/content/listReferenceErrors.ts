import { groupByKey, indexById } from '@/domain/collections/collections';

import { type Content } from './content';

/** Lists each duplicate id, and each link to an item that does not exist. */
export function listReferenceErrors({ manifest, ...collections }: Content): string[] {
  const errors: string[] = [];

  for (const [name, items] of Object.entries(collections)) {
    for (const [id, group] of groupByKey<{ id: string }, string>(items, (item) => item.id)) {
      if (group.length > 1) errors.push(`${name} has ${group.length} items with id ${id}`);
    }
  }

  const modulesById = indexById(collections.modules);
  const questionsById = indexById(collections.questions);
  for (const { id, moduleId, questionIds } of collections.lessons) {
    if (!modulesById.has(moduleId)) errors.push(`${id} has unknown moduleId ${moduleId}`);
    for (const questionId of questionIds) {
      if (!questionsById.has(questionId)) errors.push(`${id} links unknown question ${questionId}`);
    }
  }
  return errors;
}
