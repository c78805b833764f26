import { ScrollView, StyleSheet } from 'react-native';
import { useSnapshotQuery } from '../../api/portfolio.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { useConfirmSignOut } from '../../components/useConfirmSignOut.js';
import { GUTTER, SPACING } from '../../constants/layout.js';

/** Shown after a sign-in, until the organization's data is on the phone. */
export function FirstSyncScreen() {
  const query = useSnapshotQuery();
  const confirmSignOut = useConfirmSignOut();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="tabTitle" role="heading">
          Portafolio
        </AppText>
        <QueryPlaceholder query={query} cardCount={5}>
          <Button title="Cerrar sesión" variant="text" size="medium" onPress={confirmSignOut} />
        </QueryPlaceholder>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xxl,
  },
});
