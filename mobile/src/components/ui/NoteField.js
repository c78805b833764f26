import { StyleSheet } from 'react-native';
import { TextField } from './TextField.js';

export function NoteField(props) {
  return <TextField multiline style={styles.input} {...props} />;
}

const styles = StyleSheet.create({ input: { minHeight: 88 } });
