import { useEffect } from 'react';
import { Sheet } from '../../components/Sheet.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { useRunAction } from '../../components/useRunAction.js';
import { useIsOnline } from '../../lib/connectivity.js';
import { useSession } from '../../lib/services.js';
import { useUploads } from '../../lib/uploads/useUploads.js';
import { RefusedUploadActions } from './RefusedUploadActions.js';
import { UploadSteps } from './UploadSteps.js';

/** Follows one upload, and closes with its document's id once the server has read it. */
export function UploadSheet({ uploadId, onClose }) {
  const upload = useUploads().find(({ id }) => id === uploadId);
  const isFinished = !upload || upload.status === 'finished';
  const documentId = upload?.documentId;

  useEffect(() => {
    if (isFinished) onClose(documentId);
  }, [isFinished, documentId, onClose]);

  if (!upload) return null;
  const isRefused = upload.status === 'refused';
  return (
    <Sheet
      title={isRefused ? 'No se pudo subir' : 'Carga en curso'}
      subtitle={upload.fileName}
      onClose={onClose}
    >
      {isRefused ? (
        <>
          <Notice tone="danger" text={upload.errorMessage} />
          <RefusedUploadActions upload={upload} />
        </>
      ) : (
        <UploadProgress upload={upload} onClose={onClose} />
      )}
    </Sheet>
  );
}

function UploadProgress({ upload, onClose }) {
  const { uploadQueue } = useSession();
  const runAction = useRunAction();
  const isOnline = useIsOnline();
  const isQueued = upload.status === 'queued';
  return (
    <>
      <UploadSteps upload={upload} />
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          text={
            isQueued
              ? 'Está guardado en tu teléfono y se enviará en cuanto vuelva la señal.'
              : 'Podrás revisarlo en Cargas al recuperar la conexión.'
          }
        />
      )}
      {isOnline && isQueued && upload.failureCount > 0 && (
        <Button
          title="Reintentar ahora"
          icon="refresh"
          onPress={() => runAction(() => uploadQueue.retryUpload(upload.id, upload.target))}
        />
      )}
      <Button title={isOnline ? 'Revisar después' : 'Entendido'} onPress={onClose} />
    </>
  );
}
