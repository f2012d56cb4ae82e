import { expect } from './phone';

export function getCurve(page) {
  return page.getByTestId('net-worth-curve');
}

/** Locates the Dashboard's signal while it reads `signalText`, which may list alternatives with `|`. */
export function getSignal(page, signalText) {
  return page.getByRole('button', { name: new RegExp(`^(${signalText})\\. `) });
}

export function getSlider(page, name) {
  return page.getByRole('slider', { name: `Retirement age for ${name}` });
}

export function expectSliderAge(page, name, age) {
  return expect(getSlider(page, name)).toHaveAttribute('aria-valuenow', String(age));
}
