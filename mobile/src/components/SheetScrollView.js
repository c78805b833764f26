import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { GUTTER, SPACING } from '../constants/layout.js';

const SPACE_ABOVE_INPUT = 48;

/** The keyboard shrinks a sheet instead of covering it, which can leave the focused input out of view. */
export function SheetScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    // On Android, React Native's own event precedes the shrinking and omits a change of focus.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACE_ABOVE_INPUT) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
