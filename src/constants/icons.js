export const SIGNAL_ICONS = { green: 'check-circle', yellow: 'alert', red: 'close-octagon' };

export const VISIBILITY_ICONS = { private: 'lock', total: 'sigma', full: 'eye-outline' };

export const ACCOUNT_TYPE_ICONS = {
  k401: 'briefcase-outline',
  tradIra: 'piggy-bank-outline',
  rothIra: 'sprout-outline',
  taxable: 'finance',
  hsa: 'medical-bag',
  other: 'wallet-outline',
};
