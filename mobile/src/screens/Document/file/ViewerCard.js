import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Card } from '../../../components/ui/Card.js';
import { GUTTER } from '../../../constants/layout.js';

const SUBMIT_BUTTON_CLEARANCE = 110;

/** Replaces the file in the full-screen viewer. */
export function ViewerCard({ children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SUBMIT_BUTTON_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Card>{children}</Card>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER } });
