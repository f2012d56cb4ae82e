import { Card, DividedList } from '../../components/common';

/** A `Card` of rows with dividers, which start at `inset`. Other props go to `Card`. */
export function RowCard({ inset, children, ...cardProps }) {
  return (
    <Card padding="rows" {...cardProps}>
      <DividedList inset={inset}>{children}</DividedList>
    </Card>
  );
}
