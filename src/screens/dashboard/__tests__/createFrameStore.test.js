import { createFrameStore } from '../createFrameStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function recordValues(store) {
  const values = [];
  store.subscribe(() => values.push(store.getValue()));
  return values;
}

test('publishes only the last value scheduled before a frame', () => {
  const store = createFrameStore(null);
  const values = recordValues(store);

  store.scheduleValue(60);
  store.scheduleValue(61);
  jest.runAllTimers();

  expect(values).toEqual([61]);
});

test('setting a value cancels a scheduled one', () => {
  const store = createFrameStore(59);
  const values = recordValues(store);

  store.scheduleValue(60);
  store.setValue(null);
  jest.runAllTimers();

  expect(values).toEqual([null]);
});
