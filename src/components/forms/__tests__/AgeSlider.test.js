import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import '../../../i18n';
import { HapticsProvider } from '../../theme/haptics';
import { AgeSlider } from '../AgeSlider';

// With a 28 pt thumb, this width gives 10 pt for each year.
const TRACK_WIDTH = 278;

function renderSlider(props) {
  const handlers = { onChange: jest.fn(), onSlidingComplete: jest.fn() };
  const haptics = { playSelection: jest.fn() };
  render(
    <HapticsProvider haptics={haptics}>
      <AgeSlider name="Dana" value={65} year={2038} {...handlers} {...props} />
    </HapticsProvider>,
  );
  const layout = { width: TRACK_WIDTH };
  fireEvent(screen.getByTestId('age-slider-owner'), 'layout', { nativeEvent: { layout } });
  return { ...handlers, ...haptics };
}

async function performGesture(type, ages) {
  const events = ages.map((age) => ({ x: 14 + (age - 50) * 10 }));
  // Gesture Handler applies the callbacks of the latest render asynchronously.
  await act(() => new Promise(setImmediate));
  await act(async () => fireGestureHandler(getByGestureTestId(`age-slider-owner-${type}`), events));
}

function performAction(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('AgeSlider', () => {
  it('reports each whole year of a drag once, with a haptic', async () => {
    const { onChange, playSelection } = renderSlider();
    await performGesture('pan', [65, 65, 64.8, 64.2, 63.9, 63]);
    expect(onChange.mock.calls).toEqual([[64], [63]]);
    expect(playSelection).toHaveBeenCalledTimes(2);
  });

  it('reports the final age of a drag', async () => {
    const { onSlidingComplete } = renderSlider();
    await performGesture('pan', [65, 65, 70]);
    expect(onSlidingComplete.mock.calls).toEqual([[70]]);
  });

  it('stops a drag at minimumAge', async () => {
    const { onChange } = renderSlider({ minimumAge: 58 });
    await performGesture('pan', [65, 65, 50]);
    expect(onChange.mock.calls).toEqual([[58]]);
  });

  it('moves to a tapped age', async () => {
    const { onChange } = renderSlider();
    await performGesture('tap', [72, 72]);
    expect(onChange.mock.calls).toEqual([[72]]);
  });

  it('steps by one year on a screen reader action', () => {
    const { onChange } = renderSlider();
    performAction('increment');
    performAction('decrement');
    expect(onChange.mock.calls).toEqual([[66], [64]]);
  });

  it('ignores a screen reader decrement at minimumAge', () => {
    const { onChange } = renderSlider({ minimumAge: 65 });
    performAction('decrement');
    expect(onChange).not.toHaveBeenCalled();
  });

  it('speaks the age and its year', () => {
    renderSlider();
    expect(screen.getByLabelText('Retirement age for Dana')).toHaveAccessibilityValue({
      now: 65,
      text: '65, in 2038',
    });
  });
});
