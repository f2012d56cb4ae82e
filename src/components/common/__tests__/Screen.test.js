import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { AppText, HeaderBannerContext, OfflineBanner, Screen, SignalBadge, Skeleton } from '..';
import { renderWithProviders } from './renderWithProviders';

test('the back button calls onBack', async () => {
  const onBack = jest.fn();
  renderWithProviders(<Screen title="Tools" onBack={onBack} />);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(onBack).toHaveBeenCalledTimes(1);
});

test('the header shows the banner from its context', () => {
  renderWithProviders(
    <HeaderBannerContext value={<OfflineBanner pendingCount={2} />}>
      <Screen title="Accounts">
        <Skeleton />
      </Screen>
    </HeaderBannerContext>,
  );

  expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();
  expect(screen.getByText('2 waiting')).toBeOnTheScreen();
});

test('collapsedHeaderRight replaces headerRight after a scroll', () => {
  renderWithProviders(
    <Screen
      title="Plan"
      headerRight={<AppText>Avatars</AppText>}
      collapsedHeaderRight={<SignalBadge signal="green" />}
      scrollProps={{ testID: 'body' }}
    />,
  );
  expect(screen.queryByText('On track')).not.toBeOnTheScreen();

  fireEvent.scroll(screen.getByTestId('body'), { nativeEvent: { contentOffset: { y: 200 } } });

  expect(screen.getByText('On track')).toBeOnTheScreen();
  expect(screen.queryByText('Avatars')).not.toBeOnTheScreen();
});

test('listProps renders the items below the children', () => {
  const listProps = { data: ['Item'], renderItem: ({ item }) => <AppText>{item}</AppText> };
  renderWithProviders(
    <Screen title="Log" listProps={listProps}>
      <AppText>Child</AppText>
    </Screen>,
  );

  const texts = screen.getAllByText(/Child|Item/).map((element) => element.props.children);
  expect(texts).toEqual(['Child', 'Item']);
});
