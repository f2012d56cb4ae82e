import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { useColor } from '../theme/useAppTheme';
import { useStackedLayout } from '../theme/useStackedLayout';

const ROW_TEXT_INSET = 52;

/** Decorative 1 pt line, indented by `inset` points. `isVertical` separates columns. */
export function Divider({ inset = 0, isVertical, color = 'divider' }) {
  const size = isVertical ? { width: 1, alignSelf: 'stretch' } : { height: 1, marginLeft: inset };
  return <View style={[size, { backgroundColor: useColor(color) }]} />;
}

/** Inserts a `Divider` between children. The default `inset` aligns with a `ListRow`'s text. */
export function DividedList({ inset = ROW_TEXT_INSET, children }) {
  const isStacked = useStackedLayout();

  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider inset={isStacked ? 0 : inset} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
