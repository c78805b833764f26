import { isProcedureOpen, isProcedureOverdue } from '@lindero/domain/procedures';
import { formatCount } from '@lindero/domain/text';
import { useMemo, useState } from 'react';
import { usePortfolio } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { TabHeader } from '../../components/TabHeader.js';
import { Button } from '../../components/ui/Button.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { NewProcedureButton } from './NewProcedureButton.js';
import { ProcedureCard } from './ProcedureCard.js';
import { ProcedureFilterChips } from './ProcedureFilterChips.js';
import { DEFAULT_FILTERS, filterProcedures, sortProcedures } from './procedureList.js';

export function ProceduresScreen() {
  const { procedures, today } = usePortfolio();
  return (
    <Screen>
      <TabHeader title="Trámites" caption={formatCaption(procedures, today)} />
      {procedures.length === 0 ? <NoProcedures /> : <ProcedureList />}
    </Screen>
  );
}

function ProcedureList() {
  const { procedures, propertiesById, today } = usePortfolio();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const visibleProcedures = useMemo(
    () => sortProcedures(filterProcedures(procedures, filters, today)),
    [procedures, filters, today],
  );
  return (
    <ScreenList
      items={visibleProcedures}
      renderItem={(procedure) => (
        <ProcedureCard
          procedure={procedure}
          subtitle={propertiesById.get(procedure.propertyId).name}
        />
      )}
      header={
        <>
          <ProcedureFilterChips filters={filters} onChange={setFilters} />
          <SectionHeader title="Por fecha límite" action={<NewProcedureButton size="small" />} />
        </>
      }
      empty={
        <EmptyState
          icon="funnel-outline"
          title="Ningún trámite con estos filtros"
          message="Cambia la etapa o el responsable para ver los demás."
        >
          <Button
            title="Ver todos los trámites"
            onPress={() => setFilters({ ...DEFAULT_FILTERS, stage: 'all' })}
          />
        </EmptyState>
      }
    />
  );
}

function NoProcedures() {
  const hasProperties = usePortfolio().properties.length > 0;
  return (
    <ScreenScrollView>
      <EmptyState
        icon="clipboard-outline"
        title="Aún no hay trámites"
        message={
          hasProperties
            ? 'Da seguimiento a cada permiso o renovación: etapa, responsable, fecha límite y costo.'
            : 'Cada trámite pertenece a un inmueble. Podrás crearlos cuando haya uno en Portafolio.'
        }
      >
        {hasProperties && <NewProcedureButton variant="filled" />}
      </EmptyState>
    </ScreenScrollView>
  );
}

/** "9 abiertos · 1 atrasado" */
function formatCaption(procedures, today) {
  const openText = formatCount(procedures.filter(isProcedureOpen).length, 'abierto', 'abiertos');
  const overdueCount = procedures.filter((procedure) =>
    isProcedureOverdue(procedure, today),
  ).length;
  return overdueCount === 0
    ? openText
    : `${openText} · ${formatCount(overdueCount, 'atrasado', 'atrasados')}`;
}
