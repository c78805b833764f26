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
import { SearchField } from '../../components/ui/SearchField.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { NewProcedureButton } from './NewProcedureButton.js';
import { ProcedureCard } from './ProcedureCard.js';
import { ProcedureFilterChips } from './ProcedureFilterChips.js';
import {
  createProcedureSearch,
  DEFAULT_FILTERS,
  filterProcedures,
  sortProcedures,
} from './procedureList.js';

const NO_FILTER_MATCHES = {
  icon: 'funnel-outline',
  title: 'Ningún trámite con estos filtros',
  message: 'Cambia la etapa o el responsable para ver los demás.',
  buttonTitle: 'Ver todos los trámites',
};
const NO_SEARCH_MATCHES = {
  icon: 'search-outline',
  title: 'Sin resultados',
  message: 'Prueba con otra palabra.',
  buttonTitle: 'Buscar en todos los trámites',
};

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
  const [searchText, setSearchText] = useState('');
  const filteredProcedures = useMemo(
    () => sortProcedures(filterProcedures(procedures, filters, today)),
    [procedures, filters, today],
  );
  const searchProcedures = useMemo(
    () => createProcedureSearch(filteredProcedures, propertiesById),
    [filteredProcedures, propertiesById],
  );
  const { buttonTitle, ...emptyState } = searchText === '' ? NO_FILTER_MATCHES : NO_SEARCH_MATCHES;
  return (
    <ScreenList
      items={searchProcedures(searchText)}
      renderItem={(procedure) => (
        <ProcedureCard
          procedure={procedure}
          subtitle={propertiesById.get(procedure.propertyId).name}
        />
      )}
      header={
        <>
          <SearchField
            placeholder="Buscar trámite, inmueble o folio"
            value={searchText}
            onChange={setSearchText}
          />
          <ProcedureFilterChips filters={filters} onChange={setFilters} />
          <SectionHeader title="Por fecha límite" action={<NewProcedureButton size="small" />} />
        </>
      }
      empty={
        <EmptyState {...emptyState}>
          {filteredProcedures.length < procedures.length && (
            <Button
              title={buttonTitle}
              onPress={() => setFilters({ ...DEFAULT_FILTERS, stage: 'all' })}
            />
          )}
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
  const openCount = procedures.filter(isProcedureOpen).length;
  if (openCount === 0) return 'Ninguno abierto';
  const openText = formatCount(openCount, 'abierto', 'abiertos');
  const overdueCount = procedures.filter((procedure) =>
    isProcedureOverdue(procedure, today),
  ).length;
  return overdueCount === 0
    ? openText
    : `${openText} · ${formatCount(overdueCount, 'atrasado', 'atrasados')}`;
}
