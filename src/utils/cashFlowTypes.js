export const CASH_FLOW_TYPE_ICONS = {
  pension: 'cash-clock',
  taxableIncome: 'cash-plus',
  taxFreeIncome: 'gift-outline',
  expense: 'receipt-text-outline',
};

export const getDirection = (type) => (type === 'expense' ? 'expense' : 'income');

/** Whether `survivorPct` can affect the plan: income in the name of one of two `people`. */
export function hasSurvivorShare({ type, holderId }, people) {
  return type !== 'expense' && people.length > 1 && people.some(({ id }) => id === holderId);
}
