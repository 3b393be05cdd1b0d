import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, View, type ScrollViewProps } from 'react-native';
import { Band, BandStatusBar } from './band';
import { NavigationBar } from './navigation-bar';
import { SkeletonGroup, TextSkeleton } from './skeleton';
import { Text } from './text';
import { spacing } from './theme';
import { useBottomInset } from './use-bottom-inset';
import { createThemedStyles, useTheme } from './use-theme';

/** The scroll offset at which the first line of the large title has passed under the bar. */
const TITLE_COLLAPSE_OFFSET = 44;
const MAX_DISPLAY_TITLE_LENGTH = 21;

export interface ScreenOptions {
  /** `band` is the near-black sign of a place or record; `plain` is a large title on the ground. */
  variant: 'band' | 'plain';
  title: string;
  /** Shows a skeleton instead of `title`. */
  isTitleLoading?: boolean;
  subtitle?: string | null;
  /** A smaller line under the subtitle. */
  caption?: string | null;
  /** Content under the titles, inside the header. */
  headerContent?: ReactNode;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  /** False on a tab's screen. */
  hasBackButton?: boolean;
  /** Enables pull to refresh. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
}

interface ScreenParts {
  /** Goes first in the scrolling content. */
  header: ReactElement;
  /** Spread on the ScrollView or FlashList. */
  scrollProps: Omit<ScrollViewProps, 'style'>;
}

type ScreenFrameProps = ScreenOptions & { renderContent: (parts: ScreenParts) => ReactNode };

/** The bar and collapsing title around any scroll container. `ScrollScreen` and `ListScreen` build on it. */
export function ScreenFrame({ renderContent, ...options }: ScreenFrameProps) {
  const { variant, title, isTitleLoading, actions, hasBackButton = true, refresh } = options;
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);
  const isOnBand = variant === 'band';

  const scrollProps: ScreenParts['scrollProps'] = {
    onScroll: (event) => setIsTitleCollapsed(event.nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET),
    scrollEventThrottle: 16,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
    contentContainerStyle: {
      flexGrow: 1,
      paddingBottom: bottomInset + spacing.xl,
      backgroundColor: colors.ground,
    },
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        tintColor={isOnBand ? colors.onBand : colors.secondary}
      />
    ),
  };

  return (
    // An edge-to-edge Android window does not shrink for the keyboard, and only iOS adjusts the scroll insets.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.screen}>
      {isOnBand && <BandStatusBar />}
      {isOnBand && <View style={styles.overscrollBackdrop} />}
      <NavigationBar
        title={isTitleCollapsed && !isTitleLoading ? title : null}
        isOnBand={isOnBand}
        hasBackButton={hasBackButton}
        actions={actions}
      />
      {renderContent({ header: <ScreenHeader {...options} />, scrollProps })}
    </KeyboardAvoidingView>
  );
}

function ScreenHeader({ variant, title, isTitleLoading, subtitle, caption, headerContent }: ScreenOptions) {
  const styles = useStyles();
  const isOnBand = variant === 'band';
  const content = (
    <>
      {isTitleLoading ? (
        <SkeletonGroup label="Loading the title">
          <TextSkeleton variant="display" width="68%" color={isOnBand ? 'bandPressed' : 'fill'} />
        </SkeletonGroup>
      ) : (
        <Text
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          color={isOnBand ? 'onBand' : 'text'}
        >
          {title}
        </Text>
      )}
      {subtitle ? <Text color={isOnBand ? 'onBand' : 'secondary'}>{subtitle}</Text> : null}
      {caption ? (
        <Text variant="caption" color={isOnBand ? 'onBandSecondary' : 'secondary'} style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      {headerContent ? <View style={styles.headerContent}>{headerContent}</View> : null}
    </>
  );
  return isOnBand ? <Band>{content}</Band> : <View style={styles.plainHeader}>{content}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  // Continues the band above the content while iOS bounces at the top.
  overscrollBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    backgroundColor: colors.band,
  },
  plainHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.xs },
  caption: { marginTop: spacing.xxs },
  headerContent: { marginTop: spacing.sm, gap: spacing.sm },
}));
