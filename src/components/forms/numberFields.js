import { Platform } from 'react-native';

import { VALUE_TYPES } from '../../utils/valueTypes';
import { ParsedField, SIGNED_KEYPAD } from './ParsedField';

// The iOS keypad has `$`, a comma and a switch to letters, for amounts such as `150k`.
const AMOUNT_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', default: 'decimal-pad' });

export function CurrencyField(props) {
  return <ParsedField valueType={VALUE_TYPES.amount} keyboardType={AMOUNT_KEYPAD} {...props} />;
}

/** `isSigned` selects a keypad with a minus. */
export function PercentField({ isSigned = false, ...props }) {
  const keyboardType = isSigned ? SIGNED_KEYPAD : 'decimal-pad';
  return <ParsedField valueType={VALUE_TYPES.percent} keyboardType={keyboardType} {...props} />;
}

/** A whole number, such as an age or a year. */
export function NumberField(props) {
  return <ParsedField valueType={VALUE_TYPES.integer} keyboardType="number-pad" {...props} />;
}
