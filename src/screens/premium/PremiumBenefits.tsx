import { type ReactElement } from 'react';

import { BulletList } from '@/components/BulletList';
import { useContent } from '@/contexts/ContentContext';

export function PremiumBenefits(): ReactElement {
  const benefits = [
    `All ${useContent('questions').length} questions with model answers`,
    `All ${useContent('paperLbos').length} paper LBOs, with new numbers on demand`,
    `All ${useContent('cases').length} case studies`,
    `All ${useContent('cards').length} flashcards and ${useContent('lessons').length} lessons`,
  ];
  return <BulletList items={benefits} icon="checkmark-circle" color="success" />;
}
