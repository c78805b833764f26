import { createStyles } from '../../styles/createStyles.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ placeholder, value, onChange }) {
  const styles = useStyles();
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      placeholder={placeholder}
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
    />
  );
}

const useStyles = createStyles(({ colors }) => ({ box: { backgroundColor: colors.card } }));
