import { useIsFocused } from '@react-navigation/native';
import { IconButton } from '../../components/ui/IconButton.js';
import { useBackButton } from '../../lib/useBackButton.js';

/** Android's back button also calls `onPress`, unless another screen covers the search. */
export function CloseSearchButton({ onPress }) {
  useBackButton(onPress, { isActive: useIsFocused() });
  return (
    <IconButton icon="close-circle" label="Cerrar búsqueda" variant="plain" onPress={onPress} />
  );
}
