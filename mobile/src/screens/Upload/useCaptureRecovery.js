import { useEffect, useEffectEvent } from 'react';
import { useUploadFlow } from './useUploadFlow.js';

/** Reopens a capture that termination of the app, or of Android's activity, interrupted. */
export function useCaptureRecovery() {
  const recoverCapture = useEffectEvent(useUploadFlow().recoverCapture);
  useEffect(() => {
    recoverCapture();
  }, []);
}
