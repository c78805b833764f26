import { useNavigation } from '@react-navigation/native';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { NewProcedureSheet } from './NewProcedureSheet.js';

/** Returns `startProcedure(initialFields)`, which opens the form and then the created procedure. */
export function useStartProcedure() {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  return async function startProcedure(initialFields) {
    const procedure = await openOverlay(NewProcedureSheet, { initialFields });
    if (procedure) navigation.navigate('Procedure', { procedureId: procedure.id });
  };
}
