import { groupRows } from '@lindero/domain/collections';
import { Fragment } from 'react';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';
import { EmptyState } from '../../components/EmptyState.js';
import { Button } from '../../components/ui/Button.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { createStyles } from '../../styles/createStyles.js';
import { UploadsBanner } from '../Upload/UploadsBanner.js';
import { useStartUpload } from '../Upload/useStartUpload.js';
import { EmptySlotRow } from './EmptySlotRow.js';
import { FiledSlotRow } from './FiledSlotRow.js';

const GROUP_TITLES = {
  vencido: 'Vencidos',
  por_vencer: 'Por vencer',
  faltante: 'Faltantes',
  vigente: 'Vigentes',
  other: 'Otros documentos',
  not_applicable: 'No aplica',
};

/** A slot fades in only when it changes group, not when the screen opens. */
export function Expediente({ property }) {
  const styles = useStyles();
  const startUpload = useStartUpload();
  const slotsByGroup = groupRows(property.slots, (slot) =>
    slot.kind === 'required' ? slot.status : slot.kind,
  );
  const groups = Object.keys(GROUP_TITLES).filter((group) => slotsByGroup.has(group));

  return (
    <LayoutAnimationConfig skipEntering>
      <UploadsBanner propertyId={property.id} />
      {groups.length === 0 && (
        <EmptyState
          icon="folder-open-outline"
          title="Expediente vacío"
          message="Este inmueble no tiene documentos requeridos."
        />
      )}
      {groups.map((group) => (
        <Fragment key={group}>
          <SectionHeader title={GROUP_TITLES[group]} count={slotsByGroup.get(group).length} />
          <RowGroup style={group === 'faltante' && styles.missingGroup}>
            {slotsByGroup.get(group).map((slot) => (
              <Animated.View key={slot.document?.id ?? slot.typeId} entering={FadeIn.duration(500)}>
                {slot.document ? (
                  <FiledSlotRow slot={slot} property={property} />
                ) : (
                  <EmptySlotRow slot={slot} property={property} />
                )}
              </Animated.View>
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {!property.archived && (
        <Button
          title="Agregar otro documento"
          icon="add"
          size="medium"
          onPress={() => startUpload({ propertyId: property.id })}
        />
      )}
    </LayoutAnimationConfig>
  );
}

const useStyles = createStyles(({ tones }) => ({
  missingGroup: { borderStyle: 'dashed', borderColor: tones.neutral.border },
}));
