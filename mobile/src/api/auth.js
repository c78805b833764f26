import { useServices } from '../lib/services.js';

/** The requests of a user who is not signed in. */
export function useAuthActions() {
  const { anonymousApi, sessionStore } = useServices();
  const signIn = async (path, credentials) =>
    sessionStore.startSession(await anonymousApi.post(path, credentials));
  return {
    signInWithPassword: (credentials) => signIn('/auth/login', credentials),
    signInWithCode: (credentials) => signIn('/auth/magic-link/verify', credentials),
    requestMagicLink: (email) => anonymousApi.post('/auth/magic-link', { email }),
    requestPasswordReset: (email) => anonymousApi.post('/auth/password-reset', { email }),
  };
}
