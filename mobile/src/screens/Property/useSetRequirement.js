import { useSetSlotOverride } from '../../api/properties.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { useRunAction } from '../../components/useRunAction.js';
import { NotApplicableSheet } from './NotApplicableSheet.js';

/** Returns `setRequirement(documentType, isRequired)`. Waiving what the catalog requires asks why. */
export function useSetRequirement(property) {
  const openOverlay = useOpenOverlay();
  const runAction = useRunAction();
  const setSlotOverride = useSetSlotOverride(property.id);

  return function setRequirement(documentType, isRequired) {
    const isRequiredByCatalog = documentType.requiredFor.includes(property.type);
    if (isRequiredByCatalog && !isRequired)
      return openOverlay(NotApplicableSheet, { property, documentType });
    const override = isRequired === isRequiredByCatalog ? null : { isRequired };
    return runAction(() => setSlotOverride.mutateAsync({ typeId: documentType.id, override }));
  };
}
