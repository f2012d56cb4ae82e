/**
 * Collects the steps of one tax calculation. The calculation functions call it as
 * `recorder?.addLine(...)`, so without a recorder they evaluate no arguments and allocate nothing.
 *
 * A step is `{ section, kind, code, amount, personIndex, params }`. The `income` section ends in
 * taxable income and the `tax` section in the total. A `subtotal` or `total` equals the sum of the
 * preceding `line` amounts of its section. `params.rate` is a fraction; other params are dollars.
 */
export function createStepRecorder() {
  const steps = [];
  let section = 'income';

  function addStep(kind, code, amount, { personIndex = null, ...params } = {}) {
    steps.push({ section, kind, code, amount, personIndex, params });
  }

  return {
    steps,
    /** Adds a signed amount, unless it is 0. */
    addLine(code, amount, details) {
      if (amount !== 0) addStep('line', code, amount, details);
    },
    /** Adds a line whose amount of 0 is informative, such as an exclusion lost at a cliff. */
    addZeroLine(code, details) {
      addStep('line', code, 0, details);
    },
    addSubtotal(code, amount) {
      addStep('subtotal', code, amount);
    },
    startTaxSection() {
      section = 'tax';
    },
    addTotal(code, amount) {
      addStep('total', code, amount);
    },
  };
}
