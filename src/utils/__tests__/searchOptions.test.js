import { searchOptions } from '../searchOptions';

const OPTIONS = [
  { label: 'Arkansas', keyword: 'AR' },
  { label: 'Kansas', keyword: 'KS' },
  { label: 'Nevada', keyword: 'NV' },
  { label: 'Virginia', keyword: 'VA' },
];
const findLabels = (query) => searchOptions(OPTIONS, query).map(({ label }) => label);

describe('searchOptions', () => {
  it('returns every option for a blank query', () => {
    expect(searchOptions(OPTIONS, ' ')).toEqual(OPTIONS);
  });

  it('ranks a keyword match first, ignoring case and periods', () => {
    expect(findLabels('Va.')).toEqual(['Virginia', 'Nevada']);
  });

  it('ranks a prefix match before a substring match', () => {
    expect(findLabels('kansas')).toEqual(['Kansas', 'Arkansas']);
  });
});
