import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { OTHER_TYPE_KEY } from '@lindero/domain/document-types';
import { isTypeRequired } from '@lindero/domain/slots';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { Sheet } from '../../components/Sheet.js';
import { SwitchRow } from '../../components/ui/SwitchRow.js';
import { useSetRequirement } from './useSetRequirement.js';

export function RequirementsSheet({ propertyId, onClose }) {
  const { propertiesById, documentTypes } = usePortfolio();
  const property = propertiesById.get(propertyId);
  const setRequirement = useSetRequirement(property);
  return (
    <Sheet title="Documentos requeridos" subtitle={`Solo para ${property.name}`} onClose={onClose}>
      <View>
        {documentTypes
          .filter(({ key }) => key !== OTHER_TYPE_KEY)
          .map((documentType) => (
            <SwitchRow
              key={documentType.id}
              icon={getDocumentTypeIcon(documentType.key)}
              title={documentType.name}
              value={isTypeRequired(property, documentType)}
              onChange={(isRequired) => setRequirement(documentType, isRequired)}
            />
          ))}
      </View>
    </Sheet>
  );
}
