import { describePropertyZip } from '../../api/exportFiles.js';
import { ExportSheet } from '../../components/ExportSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { NewReviewSheet } from '../Reviews/NewReviewSheet.js';

/** Returns the MenuSheet actions that export the expediente of `property` and start its review. */
export function usePropertyReportActions(property) {
  const openOverlay = useOpenOverlay();
  return [
    {
      title: 'Exportar expediente',
      subtitle: 'ZIP con los documentos y un índice',
      icon: 'share-outline',
      onPress: () => openOverlay(ExportSheet, { file: describePropertyZip(property) }),
    },
    !property.archived && {
      title: 'Nueva revisión',
      subtitle: 'Due diligence de este inmueble',
      icon: 'checkbox-outline',
      onPress: () => openOverlay(NewReviewSheet, { property }),
    },
  ];
}
