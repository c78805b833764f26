import { formatExpiry } from '@lindero/domain/date-formatting';
import { formatMxn, sumAmounts } from '@lindero/domain/money';
import { listOpenProcedures } from '@lindero/domain/report-lists';
import { formatCount } from '@lindero/domain/text';
import { usePortfolio } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { StackHeader } from '../../components/StackHeader.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';

/** The procedures behind the report's open cost. */
export function OpenProceduresScreen({ navigation }) {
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
          <RowGroup>
            <ListRow
              title={procedure.title}
              subtitle={`${formatMxn(procedure.costMxn)} · ${formatExpiry(procedure.dueOn, portfolio.today)}`}
              onPress={() => navigation.navigate('Procedure', { procedureId: procedure.id })}
            />
          </RowGroup>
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
