import MiniSearch, { type Query } from 'minisearch';

import { tokenizeText } from './tokenizeText';

/** The searchable text of one item. A match in `title` ranks above any other. */
export interface SearchDocument {
  title: string;
  /** A few words, such as a city or a role. */
  details?: string;
  /** Running text. */
  body?: string;
}

const SHORT_FIELDS = ['title', 'details'];
const FIELDS = [...SHORT_FIELDS, 'body'];
const TITLE_BOOST = 8;

function buildIndex(documents: SearchDocument[]): MiniSearch {
  const index = new MiniSearch({
    fields: FIELDS,
    tokenize: tokenizeText,
    processTerm: (term) => term,
  });
  index.addAll(documents.map((searchDocument, id) => ({ id, ...searchDocument })));
  return index;
}

function buildQuery(terms: string[]): Query {
  const queries = terms.flatMap((term, index) => {
    if (term === 'and' && terms.length > 1) return [];
    // The M of "M&A" is an initial. As a prefix it would match every word that starts with m.
    const isInitial = term.length === 1 && terms[index + 1] === 'and';
    // A single letter starts a word in every body, so matching it there would select nothing.
    const fields = term.length === 1 ? SHORT_FIELDS : FIELDS;
    return [{ queries: [term], prefix: !isInitial, fields }];
  });
  return { combineWith: 'AND', queries };
}

/**
 * Returns a function that lists the items matching every term of a query, best match first, or all
 * `items` for a blank query. The index is built at the first query that is not blank.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getDocument: (item: Item) => SearchDocument,
): (query: string) => readonly Item[] {
  let index: MiniSearch | undefined;

  return (query) => {
    const terms = tokenizeText(query);
    if (terms.length === 0) return items;
    index ??= buildIndex(items.map(getDocument));
    return index
      .search(buildQuery(terms), { boost: { title: TITLE_BOOST } })
      .flatMap((result) => items[Number(result.id)] ?? []);
  };
}
