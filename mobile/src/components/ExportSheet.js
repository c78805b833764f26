import { formatFileSize } from '@lindero/domain/text';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../api/errors.js';
import { Sheet } from './Sheet.js';
import { Button } from './ui/Button.js';
import { Columns } from './ui/Columns.js';
import { ListRow } from './ui/ListRow.js';
import { Notice } from './ui/Notice.js';
import { ProgressBar } from './ui/ProgressBar.js';
import { Spinner } from './ui/Spinner.js';
import { useShareDownload } from '../lib/useShareDownload.js';

/** Downloads `file`, which is `{ path, fileName, mimeType }`, and shares it. Closing cancels. */
export function ExportSheet({ file, onClose }) {
  const { progress, error, retryExport } = useExport(file, onClose);
  return (
    <Sheet
      title={error ? 'No se pudo exportar' : 'Exportando'}
      onClose={onClose}
      footer={
        <Columns>
          <Button title="Cancelar" tone="neutral" onPress={onClose} />
          {error && <Button title="Reintentar" variant="filled" onPress={retryExport} />}
        </Columns>
      }
    >
      <ListRow
        icon="document-attach-outline"
        title={file.fileName}
        subtitle={!error && formatProgress(progress)}
        trailing={!error && <Spinner />}
      />
      {error && <Notice tone="danger" text={getErrorMessage(error)} />}
      {progress?.totalBytes > 0 && (
        <ProgressBar
          label="Avance de la descarga"
          percent={(100 * progress.transferredBytes) / progress.totalBytes}
        />
      )}
    </Sheet>
  );
}

/** Starts on mount and aborts on unmount. */
function useExport(file, onShared) {
  const shareDownload = useShareDownload();
  const [progress, setProgress] = useState(null);
  const { mutate, variables, error } = useMutation({
    mutationFn: (signal) => shareDownload({ ...file, signal, onProgress: setProgress }),
    onSuccess: () => onShared(),
    onError: () => setProgress(null),
  });

  useEffect(() => {
    const controller = new AbortController();
    mutate(controller.signal);
    return () => controller.abort();
  }, [mutate]);

  return { progress, error, retryExport: () => mutate(variables) };
}

/** A ZIP is streamed, so its `totalBytes` is unknown. */
function formatProgress(progress) {
  if (!progress) return 'Preparando el archivo…';
  const transferredSize = formatFileSize(progress.transferredBytes);
  return progress.totalBytes > 0
    ? `${transferredSize} de ${formatFileSize(progress.totalBytes)}`
    : `${transferredSize} descargados`;
}
