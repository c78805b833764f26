import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../constants/layout.js';
import { useTheme } from '../styles/ThemeProvider.js';

const ASK_PILL_CLEARANCE = 76;

/** Returns the props that every scrolling screen shares. A pull refetches what is on screen. */
export function useScrollProps() {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return {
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
