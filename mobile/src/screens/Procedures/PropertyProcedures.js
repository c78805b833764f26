import { PROCEDURE_KIND_LABELS } from '@lindero/domain/procedures';
import { usePortfolio } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { NewProcedureButton } from './NewProcedureButton.js';
import { ProcedureCard } from './ProcedureCard.js';
import { sortProcedures } from './procedureList.js';

export function PropertyProcedures({ property }) {
  // The portfolio's `procedures` omits those of archived properties.
  const allProcedures = [...usePortfolio().proceduresById.values()];
  const procedures = sortProcedures(
    allProcedures.filter(({ propertyId }) => propertyId === property.id),
  );
  if (procedures.length === 0)
    return (
      <EmptyState
        icon="clipboard-outline"
        title="Sin trámites"
        message="Aquí verás los permisos y las renovaciones de este inmueble."
      >
        {!property.archived && <NewProcedureButton propertyId={property.id} />}
      </EmptyState>
    );
  return (
    <>
      <SectionHeader
        title="Por fecha límite"
        action={!property.archived && <NewProcedureButton propertyId={property.id} size="small" />}
      />
      {procedures.map((procedure) => (
        <ProcedureCard
          key={procedure.id}
          procedure={procedure}
          subtitle={PROCEDURE_KIND_LABELS[procedure.kind]}
        />
      ))}
    </>
  );
}
