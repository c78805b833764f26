import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { hasRole } from '@lindero/domain/roles';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Button } from '../../components/ui/Button.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useStartUpload } from '../Upload/useStartUpload.js';
import { useSetRequirement } from './useSetRequirement.js';

/** A slot that is missing or marked "No aplica". An admin taps it to change that. */
export function EmptySlotRow({ slot, property }) {
  const documentType = usePortfolio().documentTypesById.get(slot.typeId);
  const canChangeRequirement = hasRole(useCurrentUser(), 'admin') && !property.archived;
  const openOverlay = useOpenOverlay();
  const startUpload = useStartUpload();
  const setRequirement = useSetRequirement(property);
  const isMissing = slot.kind === 'required';

  const uploadDocument = () => startUpload({ propertyId: property.id, typeId: slot.typeId });
  const actions = [
    { title: 'Subir documento', icon: 'cloud-upload-outline', onPress: uploadDocument },
    isMissing
      ? {
          title: 'Marcar «No aplica»',
          icon: 'remove-circle-outline',
          onPress: () => setRequirement(documentType, false),
        }
      : {
          title: 'Volver a requerirlo',
          icon: 'arrow-undo-outline',
          onPress: () => setRequirement(documentType, true),
        },
  ];
  const openMenu = () =>
    openOverlay(MenuSheet, { title: documentType.name, subtitle: property.name, actions });

  return (
    <ListRow
      icon={getDocumentTypeIcon(documentType.key)}
      tone="neutral"
      title={documentType.name}
      subtitle={isMissing ? 'Sin documento' : slot.reason}
      action={
        isMissing &&
        !property.archived && (
          <Button
            title="Subir"
            label={`Subir ${documentType.name}`}
            icon="cloud-upload-outline"
            size="small"
            onPress={uploadDocument}
          />
        )
      }
      onPress={canChangeRequirement ? openMenu : undefined}
    />
  );
}
