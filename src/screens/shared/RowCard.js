import { Card, DividedList } from '../../components/common';

export function RowCard({ children }) {
  return (
    <Card padding="rows">
      <DividedList>{children}</DividedList>
    </Card>
  );
}
