import { useEffect, useEffectEvent } from 'react';
import { useConfirm } from '../../components/ConfirmDialog.js';
import { useRunAction } from '../../components/useRunAction.js';
import { useSession } from '../../lib/services.js';
import { useBiometricLock } from './useBiometricLock.js';

const OFFER = {
  title: '¿Proteger Lindero con tu rostro o huella?',
  message: 'Te lo pediremos al abrir la app. Puedes cambiarlo en Ajustes.',
  icon: 'finger-print',
  confirmTitle: 'Activar',
  cancelTitle: 'Ahora no',
};

/** Offers the lock once, after a user's first sign-in on this phone. */
export function useBiometricOffer() {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { isRestored } = useSession();
  const { isAvailable, isEnabled, setIsEnabled } = useBiometricLock();
  const shouldOffer = !isRestored && isAvailable && isEnabled === undefined;
  const offerLock = useEffectEvent(async () => {
    const isAccepted = await confirm(OFFER);
    await runAction(() => setIsEnabled(isAccepted));
  });

  useEffect(() => {
    if (shouldOffer) offerLock();
  }, [shouldOffer]);
}
