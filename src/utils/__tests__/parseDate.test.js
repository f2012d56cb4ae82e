import { format } from 'date-fns';
import * as fc from 'fast-check';

import { parseDate } from '../parseDate';

describe('parseDate', () => {
  it.each([
    '1/4/1973',
    '01-04-1973',
    '1.4.1973',
    ' 1 4 1973 ',
    '01041973',
    '19730104',
    '1973-01-04',
    '1973‑01‑04',
    '１／４／１９７３',
    'January 4, 1973',
    'jan. 4th 1973',
    '4 Jan 1973',
  ])('parses %j as 1973-01-04', (text) => {
    expect(parseDate(text)).toEqual({ value: '1973-01-04' });
  });

  it('accepts February 29 of a leap year', () => {
    expect(parseDate('2/29/1972')).toEqual({ value: '1972-02-29' });
  });

  it.each([
    ['1/4/73', 'fourDigitYear'],
    ['010473', 'fourDigitYear'],
    ['Jan 4, ’73', 'fourDigitYear'],
    ['25/4/1973', 'monthFirst'],
    ['2/29/1973', 'dayOutOfRange'],
    ['1/0/1973', 'dayOutOfRange'],
    ['1141973', 'notDate'],
    ['Ju 4 1973', 'notDate'],
    ['January 1973', 'notDate'],
    ['1/4/1973'.repeat(6), 'notDate'],
  ])('rejects %j with %s', (text, error) => {
    expect(parseDate(text)).toEqual({ error });
  });

  it('gives the same date for every supported notation', () => {
    const dateArbitrary = fc.nat(45000).map((dayIndex) => new Date(1900, 0, 1 + dayIndex, 12));
    const patternArbitrary = fc.constantFrom('M/d/y', 'MMddy', 'yMMdd', 'MMMM do, y', 'd MMM y');
    fc.assert(
      fc.property(dateArbitrary, patternArbitrary, (date, pattern) => {
        expect(parseDate(format(date, pattern))).toEqual({ value: format(date, 'y-MM-dd') });
      }),
      { seed: 1973, numRuns: 300 },
    );
  });
});
