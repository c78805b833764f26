import { useApiMutation } from './queries.js';

export function useEditOrganization() {
  return useApiMutation((api, changes) => api.patch('/organization', changes));
}
