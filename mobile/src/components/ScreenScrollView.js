import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../constants/layout.js';
import { useScrollProps } from './useScrollProps.js';

// Leaves room under the focused field for its error, its button or a toast.
const KEYBOARD_CLEARANCE = 96;

/** The body of a screen with a bounded amount of content. An unbounded list uses ScreenList. */
export function ScreenScrollView({ children, ...scrollViewProps }) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      {...scrollViewProps}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
