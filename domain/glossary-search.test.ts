import { searchGlossary } from './glossary-search';

const terms = [
  { id: 'eager-loading', term: 'Eager loading', definition: 'Prevents N+1 with `with()`.' },
  { id: 'n-plus-one', term: 'N+1 query', definition: 'One query for each row.' },
];

it('lists name matches before definition matches', () => {
  expect(searchGlossary(terms, 'N+1')).toMatchObject([
    { id: 'n-plus-one' },
    { id: 'eager-loading' },
  ]);
});

it('ignores case and surrounding spaces', () => {
  expect(searchGlossary(terms, ' EAGER ')).toMatchObject([{ id: 'eager-loading' }]);
});

it('returns every term for an empty query', () => {
  expect(searchGlossary(terms, '')).toEqual(terms);
});
