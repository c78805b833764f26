import { isProcedureOpen } from '@lindero/domain/procedures';
import { PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { useState } from 'react';
import { usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StackHeader } from '../../components/StackHeader.js';
import { Notice } from '../../components/ui/Notice.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';
import { PropertyProcedures } from '../Procedures/PropertyProcedures.js';
import { Expediente } from './Expediente.js';
import { PropertyActivity } from './PropertyActivity.js';
import { PropertyHero } from './PropertyHero.js';
import { PropertyMenuButton } from './PropertyMenuButton.js';

export function PropertyScreen({ route }) {
  const property = usePortfolio().propertiesById.get(route.params.propertyId);
  return (
    <Screen>{property ? <PropertyDetail property={property} /> : <UnsyncedProperty />}</Screen>
  );
}

function PropertyDetail({ property }) {
  const { procedures } = usePortfolio();
  const [section, setSection] = useState('expediente');
  const openProcedureCount = procedures.filter(
    (procedure) => procedure.propertyId === property.id && isProcedureOpen(procedure),
  ).length;
  const sections = [
    { value: 'expediente', label: 'Expediente' },
    {
      value: 'procedures',
      label: openProcedureCount > 0 ? `Trámites ${openProcedureCount}` : 'Trámites',
    },
    { value: 'activity', label: 'Actividad' },
  ];

  return (
    <>
      <StackHeader
        title={property.name}
        subtitle={PROPERTY_TYPE_LABELS[property.type]}
        action={<PropertyMenuButton property={property} />}
      />
      <ScreenScrollView>
        {property.archived && (
          <Notice
            tone="warning"
            icon="archive"
            text="Inmueble archivado: es de solo lectura y no cuenta en los totales"
          />
        )}
        <PropertyHero property={property} />
        <SegmentedControl options={sections} value={section} onChange={setSection} />
        {section === 'expediente' && <Expediente property={property} />}
        {section === 'procedures' && <PropertyProcedures property={property} />}
        {section === 'activity' && <PropertyActivity property={property} />}
      </ScreenScrollView>
    </>
  );
}

/** An answer of the assistant can name a property that is newer than the phone's snapshot. */
function UnsyncedProperty() {
  const query = useSnapshotQuery({ refetchOnMount: 'always' });
  return (
    <>
      <StackHeader title="Inmueble" />
      <ScreenScrollView>
        <QueryPlaceholder query={query} />
      </ScreenScrollView>
    </>
  );
}
