import { createApnsGateway } from './apns.js';
import { createFcmGateway } from './fcm.js';

const PUSH_TIMEOUT_MS = 20_000;

/** `dependencies` are `{ config, clock, logger }`. Contacts a gateway only to send a push. */
export async function createPushSender(dependencies) {
  const gatewaysByPlatform = {
    ios: await createApnsGateway(dependencies),
    android: await createFcmGateway(dependencies),
  };
  return {
    /**
     * `push` is `{ platform, token, title, body, data }`. Resolves to `sent`, `invalid_token` or
     * `not_configured`, and otherwise rejects: with a PermanentError if it must not be retried.
     */
    async sendPush(push) {
      const gateway = gatewaysByPlatform[push.platform];
      if (!gateway) return 'not_configured';
      return gateway.sendPush(push, dependencies.clock.createTimeoutSignal(PUSH_TIMEOUT_MS));
    },
  };
}
