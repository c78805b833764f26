import { sql } from 'kysely';
import { selectDocumentTypes } from '../document-types/repository.js';
import { selectDocumentSummaries } from '../documents/repository.js';
import { selectProcedures } from '../procedures/repository.js';
import { selectProperties } from '../properties/repository.js';
import { selectUsers } from '../users/repository.js';

const SELECTORS_BY_COLLECTION = {
  users: selectUsers,
  documentTypes: selectDocumentTypes,
  properties: selectProperties,
  documents: selectDocumentSummaries,
  procedures: selectProcedures,
};

/** Returns the rows of `collection` that follow `position` in change order. */
export function fetchChangedRows(transaction, orgId, { collection, position, limit }) {
  return SELECTORS_BY_COLLECTION[collection](transaction, orgId)
    .select('changeVersion')
    .where(sql`(change_version, id) > (${position.changeVersion}, ${position.id})`)
    .orderBy('changeVersion')
    .orderBy('id')
    .limit(limit)
    .execute();
}
