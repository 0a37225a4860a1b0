import { type ContentSource } from '@/domain/content/content';

export const bundledContent: ContentSource = {
  manifest: () => require('../../../assets/content/manifest.json'),
  questions: () => require('../../../assets/content/questions.json'),
  cards: () => require('../../../assets/content/cards.json'),
  modules: () => require('../../../assets/content/modules.json'),
  lessons: () => require('../../../assets/content/lessons.json'),
  cases: () => require('../../../assets/content/cases.json'),
  paperLbos: () => require('../../../assets/content/paper-lbos.json'),
  firms: () => require('../../../assets/content/firms.json'),
  headhunters: () => require('../../../assets/content/headhunters.json'),
};
