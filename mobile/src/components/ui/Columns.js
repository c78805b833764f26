import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

/** Lays its children out in equal columns, or in one column when the system's text is large. */
export function Columns({ children }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? layoutStyles.stack : styles.columns}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!hasLargeText && layoutStyles.fill}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: 10 } });
