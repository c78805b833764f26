import { formatInteger } from '@lindero/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Chip } from '../../components/ui/Chip.js';
import { buildPropertyOption } from '../../lib/propertyOptions.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

const MAX_CHIP_COUNT = 3;

/** An answer can cite thousands of properties, so those past the first chips are in a sheet. */
export function PropertyChips({ propertyIds }) {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { propertiesById } = usePortfolio();
  const properties = useMemo(
    () => propertyIds.flatMap((propertyId) => propertiesById.get(propertyId) ?? []),
    [propertyIds, propertiesById],
  );
  const hiddenCount = properties.length - MAX_CHIP_COUNT;
  const openProperty = (propertyId) => navigation.navigate('Property', { propertyId });

  async function chooseProperty() {
    const options = properties.map(buildPropertyOption);
    const option = await openOverlay(OptionSheet, { title: 'Inmuebles de la respuesta', options });
    if (option) openProperty(option.value);
  }

  if (properties.length === 0) return null;
  return (
    <View style={layoutStyles.wrappingRow}>
      {properties.slice(0, MAX_CHIP_COUNT).map(({ id, name }) => (
        <Chip
          key={id}
          text={name}
          label={`Abrir inmueble ${name}`}
          icon="business-outline"
          isTinted
          onPress={() => openProperty(id)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          text={`+${formatInteger(hiddenCount)}`}
          label={`Ver los ${properties.length} inmuebles`}
          onPress={chooseProperty}
        />
      )}
    </View>
  );
}
