import { SegmentedControl } from '../../components/common';
import { getShortName } from '../../utils/describeScenario';

/** Chooses one of `people`; renders nothing for one person. Other props go to `SegmentedControl`. */
export function PersonSwitch({ people, personId, ...controlProps }) {
  if (people.length < 2) return null;
  const options = people.map((person) => ({ value: person.id, label: getShortName(person) }));
  return <SegmentedControl isWide options={options} value={personId} {...controlProps} />;
}
