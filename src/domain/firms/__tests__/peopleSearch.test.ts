import { buildPeopleSearchUrl } from '../peopleSearch';

it('keeps a name with URL and search syntax inside one quoted phrase', () => {
  const url = new URL(buildPeopleSearchUrl('A "B" & C?x=1#y', 'VP'));

  expect([...url.searchParams]).toEqual([['keywords', '"A B & C?x=1#y" VP']]);
});
