import { magicLinkVerificationSchema } from '@lindero/domain/accounts';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../lib/services.js';

const MAGIC_LINK_PATTERN = /^lindero:\/\/sign-in\/?\?(.+)$/;

/** Calls `onOpen({ email, code })` when a magic link launches the app or reaches it while open. */
export function useMagicLinkListener(onOpen) {
  const { links } = useDevice();

  const handleUrl = useEffectEvent((url) => {
    const queryString = MAGIC_LINK_PATTERN.exec(url ?? '')?.[1];
    if (!queryString) return;
    const parameters = new URLSearchParams(queryString);
    const link = magicLinkVerificationSchema.safeParse({
      email: parameters.get('email'),
      code: parameters.get('code'),
    });
    if (link.success) onOpen(link.data);
  });

  useEffect(() => {
    links.takeInitialUrl().then((url) => handleUrl(url));
    return links.subscribe((url) => handleUrl(url));
  }, [links]);
}
