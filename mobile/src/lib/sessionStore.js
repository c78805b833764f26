import { createStore } from 'zustand';
import { createApiClient } from '../api/client.js';
import { isRefusal } from '../api/errors.js';
import { eraseSessionData, openSession } from './session.js';

export const CREDENTIALS_KEY = 'credentials';
export const INSTALL_MARKER_KEY = 'installed';

const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

/** State: `{ session, hasSessionExpired }`. `session` is null while nobody is signed in. */
export function createSessionStore({ device, apiUrl }) {
  const { storage, secureStore } = device;
  const store = createStore(() => ({ session: null, hasSessionExpired: false }));

  async function activateSession({ token, user }, { isRestored }) {
    const onUnauthorized = () => endSession(token, { hasSessionExpired: true });
    const api = createApiClient({ device, apiUrl, token, onUnauthorized });
    store.setState({
      session: await openSession({ device, api, token, user, isRestored }),
      hasSessionExpired: false,
    });
  }

  /** Ignores a `token` of an earlier session, whose requests can still be answered with 401. */
  async function endSession(token, { hasSessionExpired }) {
    const { session } = store.getState();
    if (session?.token !== token) return;
    session.close();
    store.setState({ session: null, hasSessionExpired });
    await secureStore.removeItem(CREDENTIALS_KEY);
    await eraseSessionData(device);
  }

  /** The server keeps sending push messages until it receives the sign-out, so a failure is retried. */
  async function revokeToken(token) {
    const isRevoked = await createApiClient({ device, apiUrl, token })
      .post('/auth/logout')
      .then(() => true, isRefusal);
    if (isRevoked) await secureStore.removeItem(UNREVOKED_TOKEN_KEY);
  }

  async function revokePreviousToken() {
    const token = await secureStore.getItem(UNREVOKED_TOKEN_KEY);
    if (token) await revokeToken(token);
  }

  return {
    ...store,

    async restoreSession() {
      // The iOS keychain survives a reinstall, and AsyncStorage does not.
      if (!(await storage.getItem(INSTALL_MARKER_KEY))) {
        await secureStore.removeItem(CREDENTIALS_KEY);
        await storage.setItem(INSTALL_MARKER_KEY, 'true');
      }
      const credentials = JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
      if (credentials) await activateSession(credentials, { isRestored: true });
      else await eraseSessionData(device);
      revokePreviousToken();
    },

    /** `credentials` are the `{ token, user }` of a sign-in response. */
    async startSession(credentials) {
      await eraseSessionData(device);
      await secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      await activateSession(credentials, { isRestored: false });
      revokePreviousToken();
    },

    async signOut() {
      const { token } = store.getState().session;
      // A failed write loses only the retry, and must not keep the user signed in.
      await Promise.allSettled([secureStore.setItem(UNREVOKED_TOKEN_KEY, token)]);
      await endSession(token, { hasSessionExpired: false });
      await revokeToken(token);
    },
  };
}
