import { formatCity } from '@lindero/domain/properties';
import { View } from 'react-native';
import { ComplianceHero } from '../../components/ComplianceHero.js';
import { AppText } from '../../components/ui/AppText.js';

export function PropertyHero({ property }) {
  return (
    <ComplianceHero statusCounts={property.statusCounts}>
      <View>
        <AppText variant="rowTitle" color="onDark" selectable>
          {property.street}
        </AppText>
        <AppText
          variant="secondary"
          color="onDarkSecondary"
        >{`${formatCity(property)} · C.P.\u00a0${property.postalCode}`}</AppText>
      </View>
      <View>
        <AppText variant="sectionLabel" color="onDarkSecondary">
          Clave catastral
        </AppText>
        <AppText variant="rowTitle" color="onDark" selectable>
          {property.cadastralKey ?? 'Sin registrar'}
        </AppText>
      </View>
    </ComplianceHero>
  );
}
