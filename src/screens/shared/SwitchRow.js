import { ListRow } from '../../components/common';
import { SwitchIndicator } from '../../components/forms';

/** A `ListRow` that is a switch outside a form. Other props go to `ListRow`. */
export function SwitchRow({ isOn, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      hasChevron={false}
      {...rowProps}
    />
  );
}
