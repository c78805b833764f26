import { formatFilterTitle, listReportSlots } from '@lindero/domain/report-lists';
import { formatCount } from '@lindero/domain/text';
import { useMemo } from 'react';
import { usePortfolio } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { StackHeader } from '../../components/StackHeader.js';
import { SlotCard } from './SlotCard.js';

/** The slots behind one figure of the report. */
export function ReportSlotsScreen({ route }) {
  const { filter } = route.params;
  const portfolio = usePortfolio();
  const slots = useMemo(() => listReportSlots(portfolio, filter), [portfolio, filter]);
  return (
    <Screen>
      <StackHeader
        title={formatFilterTitle(portfolio, filter)}
        subtitle={formatCount(slots.length, 'documento', 'documentos')}
      />
      <ScreenList
        items={slots}
        keyExtractor={(slot) => slot.document?.id ?? `${slot.propertyId}/${slot.typeId}`}
        renderItem={(slot) => <SlotCard slot={slot} />}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title="Ningún documento en esta lista"
            message="Regresa al reporte para consultar otra cifra."
          />
        }
      />
    </Screen>
  );
}
