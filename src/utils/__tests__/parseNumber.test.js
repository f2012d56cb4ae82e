import * as fc from 'fast-check';

import messages from '../../i18n/en/forms.json';
import { parseAmount, parseInteger, parsePercent, parseYear } from '../parseNumber';

const PROPERTY_OPTIONS = { seed: 1973, numRuns: 300 };

describe('parseAmount', () => {
  it.each([
    ['1250.5', 1250.5],
    ['$1,250.50', 1250.5],
    [' 1 250 ', 1250],
    ['1\u00A0250\u202F000', 1250000],
    ['＄１，２５０', 1250],
    ['\u200E$500\n', 500],
    ['150k', 150000],
    ['$1.2M', 1200000],
    ['1.005 million', 1005000],
    ['500 dollars', 500],
    ['5.', 5],
    ['.5', 0.5],
    ['−$20', -20],
    ['$-20', -20],
    ['-0', 0],
  ])('parses %j as %d', (text, value) => {
    expect(parseAmount(text)).toEqual({ value });
  });

  it.each([
    ['1.250,50', 'decimalComma'],
    ['1,25', 'decimalComma'],
    ['1.250', 'fractionalCents'],
    ['1.250.000', 'multiplePeriods'],
    ['12,34,567', 'digitGrouping'],
    ['0,500', 'digitGrouping'],
    ['12 5', 'digitGrouping'],
    ['1e5', 'notAmount'],
    ['5%', 'notAmount'],
    ['€500', 'notAmount'],
    ['100-200', 'notAmount'],
    ['$.', 'notAmount'],
    ['9'.repeat(41), 'numberTooLong'],
  ])('rejects %j with %s', (text, error) => {
    expect(parseAmount(text)).toEqual({ error });
  });

  it('parses every US-formatted amount back to its value', () => {
    const formatter = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
    fc.assert(
      fc.property(
        fc.maxSafeNat().map((cents) => (cents % 1e10) / 100),
        (value) => {
          expect(parseAmount(formatter.format(value))).toEqual({ value });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('never reads a German-formatted amount as another value', () => {
    fc.assert(
      fc.property(fc.nat(1e9), fc.boolean(), (count, hasCents) => {
        const value = hasCents ? count / 100 : count;
        const result = parseAmount(value.toLocaleString('de-DE'));
        expect([undefined, value]).toContain(result.value);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parsePercent', () => {
  it.each([
    ['5%', 5],
    ['5.', 5],
    ['5.125 %', 5.125],
    ['−2.5%', -2.5],
    ['５％', 5],
  ])('parses %j as %d', (text, value) => {
    expect(parsePercent(text)).toEqual({ value });
  });

  it.each([
    ['5,5', 'decimalComma'],
    ['$5', 'notPercent'],
    ['5k', 'notPercent'],
  ])('rejects %j with %s', (text, error) => {
    expect(parsePercent(text)).toEqual({ error });
  });
});

describe('parseInteger', () => {
  it('accepts a trailing period and spaces', () => {
    expect(parseInteger(' 65. ')).toEqual({ value: 65 });
  });

  it.each(['65.5', '59½', 'sixty'])('rejects %j', (text) => {
    expect(parseInteger(text)).toEqual({ error: 'notInteger' });
  });
});

describe('parseYear', () => {
  it('accepts four digits', () => {
    expect(parseYear('２０３５')).toEqual({ value: 2035 });
  });

  it.each(['35', '-203', '20355'])('rejects %j', (text) => {
    expect(parseYear(text)).toEqual({ error: 'fourDigitYear' });
  });
});

it('returns a finite value or an error that has a message, for any text', () => {
  const parserArbitrary = fc.constantFrom(parseAmount, parsePercent, parseInteger, parseYear);
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,$%km- ') });
  fc.assert(
    fc.property(parserArbitrary, textArbitrary, (parse, text) => {
      const { value, error } = parse(text);
      expect(Number.isFinite(value) || error in messages.errors).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
