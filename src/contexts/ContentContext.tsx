import { type PropsWithChildren, type ReactElement } from 'react';

import { findDownloadedContent } from '@/database/repositories/downloadedContentRepository';
import { type Content, type ContentSource } from '@/domain/content/content';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

/** Invalidating this query swaps a newly stored download in, on every screen at once. */
export const DOWNLOADED_CONTENT_QUERY_KEY = ['downloadedContent'];

const [ContentContext, useContentSource] = createRequiredContext<ContentSource>('ContentContext');

export function ContentProvider({ children }: PropsWithChildren): ReactElement | null {
  const { bundledContent } = useServices();
  const downloadedContent = useDatabaseQuery(DOWNLOADED_CONTENT_QUERY_KEY, [], (context) =>
    findDownloadedContent(context, bundledContent.manifest().version),
  );
  if (downloadedContent === undefined) return null;
  return <ContentContext value={downloadedContent ?? bundledContent}>{children}</ContentContext>;
}

/** Returns one part of the content, which loads on first use. It includes locked items. */
export function useContent<Key extends keyof Content>(key: Key): Content[Key] {
  return useContentSource()[key]();
}
