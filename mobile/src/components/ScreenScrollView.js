import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../constants/layout.js';
import { useScrollProps } from './useScrollProps.js';

/** The body of a screen with a bounded amount of content. An unbounded list uses ScreenList. */
export function ScreenScrollView({ children, ...scrollViewProps }) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={SPACING.xxxl}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      {...scrollViewProps}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
