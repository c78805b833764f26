import { ACTIVITY_QUERY_KEY, useApiMutation, usePagedQuery } from './queries.js';

export function useCreateProperty() {
  return useApiMutation((api, fields) => api.post('/properties', fields));
}

export function useEditProperty(propertyId) {
  // Archiving also removes the property's approvals and reviews from their lists.
  return useApiMutation((api, fields) => api.patch(`/properties/${propertyId}`, fields), {
    invalidatedKeys: [['approvals'], ['reviews']],
  });
}

/** A null `override` makes the slot follow the catalog again. */
export function useSetSlotOverride(propertyId) {
  return useApiMutation((api, { typeId, override }) => {
    const path = `/properties/${propertyId}/slots/${typeId}`;
    return override ? api.put(path, override) : api.delete(path);
  });
}

export function usePropertyActivity(propertyId) {
  return usePagedQuery({
    queryKey: [...ACTIVITY_QUERY_KEY, propertyId],
    path: `/properties/${propertyId}/activity`,
  });
}
