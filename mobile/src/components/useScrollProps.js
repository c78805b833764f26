import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../constants/layout.js';
import { useTheme } from '../styles/ThemeProvider.js';

const ASK_PILL_CLEARANCE = 76;

/**
 * Returns the props that every scrolling screen shares. A pull refetches what is on screen, and a
 * press on its tab scrolls to the top.
 */
export function useScrollProps(callerRef) {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const defaultRef = useRef(null);
  const ref = callerRef ?? defaultRef;
  useScrollToTop(ref);

  async function refetchQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return {
    ref,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: GUTTER,
      paddingTop: SPACING.xs,
      paddingBottom: isInTab ? ASK_PILL_CLEARANCE : bottom + SPACING.xl,
    },
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refetchQueries}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
