import { hasRole } from '@lindero/domain/roles';
import { View } from 'react-native';
import { useCurrentUser } from '../../../api/portfolio.js';
import { useOpenOverlay } from '../../../components/OverlayProvider.js';
import { AppText } from '../../../components/ui/AppText.js';
import { Button } from '../../../components/ui/Button.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';
import { PropertyFormSheet } from '../../Property/PropertyFormSheet.js';

/** For a document whose property is not in the portfolio. `onCreated` receives the new property's id. */
export function UnknownPropertyPrompt({ onCreated }) {
  const openOverlay = useOpenOverlay();
  const isAdmin = hasRole(useCurrentUser(), 'admin');

  async function createProperty() {
    const propertyId = await openOverlay(PropertyFormSheet);
    if (propertyId) onCreated(propertyId);
  }

  if (!isAdmin)
    return (
      <AppText variant="secondary">
        Si no está en la lista, pide a un administrador que lo agregue. El documento espera en
        Cargas.
      </AppText>
    );
  return (
    <View style={layoutStyles.wrappingRow}>
      <AppText variant="secondary">¿No está en la lista?</AppText>
      <Button
        title="Nuevo inmueble"
        icon="add"
        variant="text"
        size="small"
        onPress={createProperty}
      />
    </View>
  );
}
