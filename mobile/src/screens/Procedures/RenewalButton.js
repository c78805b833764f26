import { formatDocumentTitle } from '@lindero/domain/documents';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { Button } from '../../components/ui/Button.js';
import { useRenewal } from './useRenewal.js';

/** Starts the renewal of `document`, or opens the one in progress. It calls `onPress` first. */
export function RenewalButton({ document, onPress }) {
  const navigation = useNavigation();
  const { documentTypesById, propertiesById } = usePortfolio();
  const { openProcedure, startRenewal } = useRenewal(document);
  const documentTitle = formatDocumentTitle(documentTypesById.get(document.typeId), document.label);
  const title = openProcedure ? 'Ver trámite' : 'Renovar';

  function openRenewal() {
    onPress?.();
    if (openProcedure) navigation.navigate('Procedure', { procedureId: openProcedure.id });
    else startRenewal();
  }

  return (
    <Button
      title={title}
      label={`${title}: ${documentTitle}, ${propertiesById.get(document.propertyId).name}`}
      variant={openProcedure ? 'text' : 'tinted'}
      size="small"
      onPress={openRenewal}
      style={openProcedure && styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 0 } });
