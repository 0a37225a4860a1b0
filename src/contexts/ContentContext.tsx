import { type PropsWithChildren, type ReactElement } from 'react';

import { type Content, type ContentSource } from '@/domain/content/content';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [ContentContext, useContentSource] = createRequiredContext<ContentSource>('ContentContext');

export function ContentProvider({ children }: PropsWithChildren): ReactElement {
  return <ContentContext value={useServices().bundledContent}>{children}</ContentContext>;
}

/** Returns one part of the content, which loads on first use. It includes locked items. */
export function useContent<Key extends keyof Content>(key: Key): Content[Key] {
  return useContentSource()[key]();
}
