import { formatMxn, sumAmounts } from '@lindero/domain/money';
import { listOpenProcedures } from '@lindero/domain/report-lists';
import { formatCount } from '@lindero/domain/text';
import { usePortfolio } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { StackHeader } from '../../components/StackHeader.js';
import { ProcedureCard } from '../Procedures/ProcedureCard.js';

/** The procedures behind the report's open cost. */
export function OpenProceduresScreen() {
  const portfolio = usePortfolio();
  const procedures = listOpenProcedures(portfolio);
  const costMxn = sumAmounts(procedures.map((procedure) => procedure.costMxn));
  return (
    <Screen>
      <StackHeader
        title="Trámites abiertos"
        subtitle={`${formatCount(procedures.length, 'trámite', 'trámites')} · ${formatMxn(costMxn)}`}
      />
      <ScreenList
        items={procedures}
        renderItem={(procedure) => (
          <ProcedureCard
            procedure={procedure}
            subtitle={portfolio.propertiesById.get(procedure.propertyId).name}
          />
        )}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title="No hay trámites abiertos"
            message="Puedes crear uno en la pestaña Trámites."
          />
        }
      />
    </Screen>
  );
}
