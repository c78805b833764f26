import { Button } from '../../components/ui/Button.js';
import { Columns } from '../../components/ui/Columns.js';
import { useRunAction } from '../../components/useRunAction.js';
import { useSession } from '../../lib/services.js';
import { useDiscardUpload } from './useDiscardUpload.js';

/** The phone can hold the only copy of a refused `upload`, so discarding is never the only choice. */
export function RefusedUploadActions({ upload }) {
  const { device, uploadQueue } = useSession();
  const runAction = useRunAction();
  const discardUpload = useDiscardUpload();
  const { id, mimeType, target, hasFile, canRetry } = upload;

  const retryUpload = (newTarget) => runAction(() => uploadQueue.retryUpload(id, newTarget));
  const shareFile = () =>
    runAction(() => device.shareFile({ filePath: uploadQueue.getFilePath(upload), mimeType }));

  return (
    <>
      <Columns>
        <Button
          title="Descartar"
          icon="trash-outline"
          tone="danger"
          size="medium"
          onPress={() => discardUpload(upload)}
        />
        {hasFile && (
          <Button title="Guardar copia" icon="share-outline" size="medium" onPress={shareFile} />
        )}
      </Columns>
      {canRetry && (
        <Button
          title="Reintentar"
          icon="refresh"
          variant={target.propertyId ? 'tinted' : 'filled'}
          onPress={() => retryUpload(target)}
        />
      )}
      {canRetry && Boolean(target.propertyId) && (
        <Button
          title="Subir y elegir el inmueble después"
          variant="filled"
          onPress={() => retryUpload({ typeId: target.typeId, label: target.label })}
        />
      )}
    </>
  );
}
