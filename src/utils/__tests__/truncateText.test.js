import { truncateText } from '../truncateText';

describe('truncateText', () => {
  it('returns text of exactly maxLength unchanged', () => {
    expect(truncateText('Mary Ann', 8)).toBe('Mary Ann');
  });

  it('ends longer text with an ellipsis and no space before it', () => {
    expect(truncateText('Mary Ann', 6)).toBe('Mary…');
  });

  it('does not split a surrogate pair', () => {
    expect(truncateText('🌴🌴🌴', 2)).toBe('🌴…');
  });
});
