import { isAlreadyCreated } from '../../client-ids.js';
import { fetchWritableProperty } from '../properties/service.js';
import { loadProcedureDetail } from './detail.js';
import { buildEntryFields, recordProcedureEvent } from './history.js';
import { fetchProcedure, insertComment } from './repository.js';

/** Anyone can comment. It leaves `updatedAt` as it is, so it does not make an open form stale. */
export function addComment(context, actor, procedureId, { id, text }) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const procedure = await fetchProcedure(transaction, actor.orgId, procedureId);
    if (await isAlreadyCreated(transaction, 'procedureComments', { orgId: actor.orgId, id }))
      return loadProcedureDetail(transaction, actor, procedure);

    await fetchWritableProperty(transaction, actor.orgId, procedure.propertyId);
    await insertComment(transaction, { ...buildEntryFields(context, actor, procedure), id, text });
    await recordProcedureEvent(context, transaction, actor, {
      procedure,
      action: 'procedure.commented',
      summary: `Comentó en el trámite ${procedure.title}`,
    });
    return loadProcedureDetail(transaction, actor, procedure);
  });
}
