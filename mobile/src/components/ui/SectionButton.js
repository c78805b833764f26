import { StyleSheet } from 'react-native';
import { Button } from './Button.js';
import { SPACING } from '../../constants/layout.js';

/** The text action of a SectionHeader. Its margins keep the header as low as one without an action. */
export function SectionButton(buttonProps) {
  return <Button variant="text" size="small" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({ button: { marginVertical: -SPACING.sm } });
