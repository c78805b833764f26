import { View } from 'react-native';
import { Divider } from '../../components/ui/Divider.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { Spinner } from '../../components/ui/Spinner.js';
import { useIsOnline } from '../../lib/connectivity.js';
import { TransferStatus } from './TransferStatus.js';

export const PROCESSING_TEXT = 'Leyendo el documento…';

const LATER_STEP_PROPS = { tone: 'neutral', titleColor: 'textSecondary' };

/** The three steps of a queued or processing `upload`. */
export function UploadSteps({ upload }) {
  const isOnline = useIsOnline();
  const isSent = upload.status !== 'queued';
  return (
    <View>
      {isSent ? (
        <ListRow icon="checkmark" tone="success" title="Envío" subtitle="Ya lo recibimos" />
      ) : (
        <ListRow icon={isOnline ? 'cloud-upload-outline' : 'time-outline'} title="Envío">
          <TransferStatus upload={upload} />
        </ListRow>
      )}
      <Divider />
      <View aria-live="polite">
        <ListRow
          {...(!isSent && LATER_STEP_PROPS)}
          icon="sparkles-outline"
          title="Lectura"
          subtitle={isSent ? PROCESSING_TEXT : 'Buscamos el inmueble, las fechas y el importe'}
          trailing={isSent && isOnline && <Spinner />}
        />
      </View>
      <Divider />
      <ListRow
        {...LATER_STEP_PROPS}
        icon="create-outline"
        title="Revisión"
        subtitle="Tú confirmas los datos"
      />
    </View>
  );
}
