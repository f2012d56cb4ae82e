import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { useColor } from '../theme/useAppTheme';
import { HeaderBar } from './HeaderBar';
import {
  BAR_UNDERLAP,
  EMPTY_EXTENSION_OFFSET,
  getOverhang,
  HeaderExtension,
} from './HeaderExtension';

const BodyHeightContext = createContext(0);

/**
 * Returns the height in points that the enclosing `Screen` shows of its children at scroll offset
 * 0, less the bottom margin. It is 0 before the first layout.
 */
export function useScreenBodyHeight() {
  return useContext(BodyHeightContext);
}

function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}

/** The tab bar covers the bottom inset of the screens inside the tab navigator. */
function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

function ScreenBody({
  isScrollable,
  ScrollComponent,
  listProps,
  contentStyle,
  header,
  children,
  ...scrollProps
}) {
  const content = (
    <>
      {header}
      {children}
    </>
  );
  if (!isScrollable) return <View style={[styles.fill, contentStyle]}>{content}</View>;

  const commonProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: contentStyle,
    ...scrollProps,
  };
  if (!listProps) return <ScrollComponent {...commonProps}>{content}</ScrollComponent>;

  return (
    <FlatList
      {...commonProps}
      // The gradient overflows the list header, so clipping by its bounds would remove it early.
      removeClippedSubviews={false}
      ListHeaderComponent={content}
      ListHeaderComponentStyle={styles.listHeader}
      {...listProps}
    />
  );
}

/**
 * Screen frame: a pinned gradient bar above a body whose children are 12 pt apart.
 *
 * Bar: `title`, `subtitle`, `onBack` or `onClose` (without either, the title is large),
 * `headerCenter` (replaces the title), `headerRight`, and `collapsedHeaderRight` (replaces
 * `headerRight` once `headerContent` has scrolled away).
 * Body: `headerContent` scrolls on the gradient; the first child overlaps the gradient unless
 * `hasOverlap` is false. `isScrollable={false}` gives a flex column, `listProps` a `FlatList` below
 * the children, and `ScrollComponent` replaces `ScrollView`. `scrollProps` go to the scroll view.
 * Fixed: `footer` and `floatingButton`.
 */
export function Screen({
  title,
  subtitle,
  onBack,
  onClose,
  headerCenter,
  headerRight,
  collapsedHeaderRight,
  headerContent,
  hasOverlap = true,
  isScrollable = true,
  ScrollComponent = ScrollView,
  scrollProps,
  listProps,
  footer,
  floatingButton,
  children,
}) {
  const backgroundColor = useColor('background');
  const bottomInset = useBottomInset();
  const [barHeight, handleBarLayout] = useLayoutHeight();
  const [headerContentHeight, handleHeaderContentLayout] = useLayoutHeight();
  const [viewportHeight, handleViewportLayout] = useLayoutHeight();
  const [isCollapsed, setIsCollapsed] = useState(false);

  const hasExtension = hasOverlap || Boolean(headerContent);
  const extensionHeight = hasExtension ? headerContentHeight + getOverhang(hasOverlap) : 0;
  const bottomMargin = spacing.md + (footer ? 0 : bottomInset);
  const buttonClearance = floatingButton ? sizes.floatingButton + spacing.md : 0;
  const bodyTop =
    BAR_UNDERLAP + (headerContent ? headerContentHeight : -EMPTY_EXTENSION_OFFSET) + spacing.md;

  function handleScroll(event) {
    setIsCollapsed(event.nativeEvent.contentOffset.y > headerContentHeight * 0.75);
    scrollProps?.onScroll?.(event);
  }

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <HeaderBar
        title={title}
        subtitle={subtitle}
        onBack={onBack}
        onClose={onClose}
        center={headerCenter}
        right={(isCollapsed && collapsedHeaderRight) || headerRight}
        gradientHeight={barHeight + extensionHeight}
        onLayout={handleBarLayout}
      />
      <View style={styles.viewport} onLayout={handleViewportLayout}>
        <BodyHeightContext value={Math.max(0, viewportHeight - bodyTop - bottomMargin)}>
          <ScreenBody
            isScrollable={isScrollable}
            ScrollComponent={ScrollComponent}
            listProps={listProps}
            contentStyle={[
              styles.content,
              !hasExtension && styles.contentBelowBar,
              { paddingBottom: bottomMargin + buttonClearance },
            ]}
            header={
              hasExtension && (
                <HeaderExtension
                  barHeight={barHeight}
                  hasOverlap={hasOverlap}
                  onContentLayout={handleHeaderContentLayout}
                >
                  {headerContent}
                </HeaderExtension>
              )
            }
            {...scrollProps}
            {...(collapsedHeaderRight && { onScroll: handleScroll, scrollEventThrottle: 32 })}
          >
            {children}
          </ScreenBody>
        </BodyHeightContext>
        {floatingButton && (
          <View style={[styles.floatingButton, { bottom: bottomMargin }]}>{floatingButton}</View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, overflow: 'hidden' },
  viewport: { flex: 1, marginTop: -BAR_UNDERLAP },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  contentBelowBar: { paddingTop: BAR_UNDERLAP + spacing.lg },
  listHeader: { gap: spacing.md },
  floatingButton: { position: 'absolute', right: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
