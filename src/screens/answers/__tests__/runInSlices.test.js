import { runInSlices } from '../runInSlices';

const STEP_COUNT = 10;

/** Starts a run whose steps each advance the clock by 5 ms. */
function startRun() {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  const onStep = jest.fn(() => (now += 5));
  const onResult = jest.fn();
  function* runSteps() {
    for (let index = 0; index < STEP_COUNT; index += 1) yield onStep();
    return 'result';
  }
  return { onStep, onResult, cancelRun: runInSlices(runSteps(), onResult) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('runInSlices', () => {
  it('runs no step synchronously', () => {
    expect(startRun().onStep).not.toHaveBeenCalled();
  });

  it('ends a slice at the first yield past its deadline', () => {
    const { onStep } = startRun();

    jest.runOnlyPendingTimers();

    expect(onStep).toHaveBeenCalledTimes(2);
  });

  it('reports the return value once', () => {
    const { onResult } = startRun();

    jest.runAllTimers();

    expect(onResult.mock.calls).toEqual([['result']]);
  });

  it('runs no further step after a cancellation', () => {
    const { onStep, onResult, cancelRun } = startRun();
    jest.runOnlyPendingTimers();

    cancelRun();
    jest.runAllTimers();

    expect(onStep).toHaveBeenCalledTimes(2);
    expect(onResult).not.toHaveBeenCalled();
  });
});
