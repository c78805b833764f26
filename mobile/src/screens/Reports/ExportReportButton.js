import { describeReportPdf, describeSlotWorkbook } from '../../api/exportFiles.js';
import { usePortfolio } from '../../api/portfolio.js';
import { ExportSheet } from '../../components/ExportSheet.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Button } from '../../components/ui/Button.js';

export function ExportReportButton() {
  const { today } = usePortfolio();
  const openOverlay = useOpenOverlay();
  const actions = [
    {
      title: 'Reporte en PDF',
      subtitle: 'Resumen con gráficas, listo para presentar',
      icon: 'document-text-outline',
      onPress: () => openOverlay(ExportSheet, { file: describeReportPdf(today) }),
    },
    {
      title: 'Libro de Excel',
      subtitle: 'Todos los documentos e inmuebles, uno por fila',
      icon: 'grid-outline',
      onPress: () => openOverlay(ExportSheet, { file: describeSlotWorkbook(today) }),
    },
  ];
  return (
    <Button
      title="Exportar"
      icon="share-outline"
      size="small"
      onPress={() => openOverlay(MenuSheet, { title: 'Exportar reporte', actions })}
    />
  );
}
