import { useState } from 'react';

import { BottomSheet, Button } from '../../src/components/common';

const INPUT_STYLE = { padding: 12, fontSize: 18 };

function DateSheet({ value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const [date, setDate] = useState(value);

  return (
    <BottomSheet
      isVisible
      title="Choose a date"
      onClose={onDismiss}
      footer={<Button label="Done" isDisabled={!date} onPress={() => onConfirm(date)} />}
    >
      <input
        type="date"
        aria-label="Date"
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
    </BottomSheet>
  );
}

export function BrowserDatePicker({ isVisible, ...props }) {
  return isVisible ? <DateSheet {...props} /> : null;
}
