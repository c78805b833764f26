import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { createStyles } from '../../styles/createStyles.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

/** Other props go to the TextField. */
export function SearchField({ placeholder, value, onChange, ...fieldProps }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      placeholder={hasLargeText ? 'Buscar' : placeholder}
      icon="search-outline"
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={200}
      boxStyle={styles.box}
      action={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Borrar búsqueda"
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({ box: { backgroundColor: colors.card } }));
