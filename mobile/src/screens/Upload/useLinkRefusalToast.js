import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShowToast } from '../../components/ToastProvider.js';
import { useSession } from '../../lib/services.js';

const TEXT = 'El documento se subió, pero no se pudo vincular al punto de la revisión';

/** Reports an upload that its checklist item refused, which can happen on any screen. */
export function useLinkRefusalToast() {
  const showToast = useShowToast();
  const uploadId = useStore(
    useSession().uploadQueue.listStore,
    ({ uploads }) => uploads.findLast((upload) => upload.isLinkRefused)?.id,
  );

  useEffect(() => {
    if (uploadId) showToast({ text: TEXT, tone: 'danger' });
  }, [uploadId, showToast]);
}
