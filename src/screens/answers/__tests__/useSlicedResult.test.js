import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useSlicedResult } from '../useSlicedResult';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const FIRST_PLAN = { name: 'first' };
const SECOND_PLAN = { name: 'second' };

function renderResult() {
  const projectedNames = [];
  function* readName({ name }) {
    yield projectedNames.push(name);
    return name;
  }
  const view = renderHook(({ plan, isPaused }) => useSlicedResult(readName, plan, { isPaused }), {
    initialProps: { plan: FIRST_PLAN },
  });
  return { ...view, projectedNames };
}

const runTimers = () => act(() => jest.runAllTimers());

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
});

afterEach(() => jest.useRealTimers());

describe('useSlicedResult', () => {
  it('never returns the result of an earlier plan', () => {
    const { result, rerender } = renderResult();
    runTimers();
    expect(result.current).toBe('first');

    rerender({ plan: SECOND_PLAN });

    expect(result.current).toBeNull();
  });

  it('drops the run of a plan that has changed', () => {
    const { rerender, projectedNames } = renderResult();

    rerender({ plan: SECOND_PLAN });
    runTimers();

    expect(projectedNames).toEqual(['second']);
  });

  it('waits until the screen is focused', () => {
    useIsFocused.mockReturnValue(false);
    const { result, rerender, projectedNames } = renderResult();
    runTimers();
    expect(projectedNames).toEqual([]);

    useIsFocused.mockReturnValue(true);
    rerender({ plan: FIRST_PLAN });
    runTimers();

    expect(result.current).toBe('first');
  });

  it('withholds a result while paused, and restores it without a second run', () => {
    const { result, rerender, projectedNames } = renderResult();
    runTimers();

    rerender({ plan: FIRST_PLAN, isPaused: true });
    expect(result.current).toBeNull();
    rerender({ plan: FIRST_PLAN });
    runTimers();

    expect(result.current).toBe('first');
    expect(projectedNames).toEqual(['first']);
  });
});
