import { SegmentedControl } from '../../components/common';

/** Chooses one of `people`; renders nothing for one person. Other props go to `SegmentedControl`. */
export function PersonSwitch({ people, personId, ...controlProps }) {
  if (people.length < 2) return null;
  const options = people.map(({ id, displayLabel }) => ({ value: id, label: displayLabel }));
  return <SegmentedControl isWide options={options} value={personId} {...controlProps} />;
}
