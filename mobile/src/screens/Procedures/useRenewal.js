import { buildRenewalFields, findOpenProcedure } from '@lindero/domain/procedures';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { useStartProcedure } from './useStartProcedure.js';

/** `openProcedure` is the open procedure linked to `document`, or undefined. */
export function useRenewal(document) {
  const user = useCurrentUser();
  const { procedures, documentTypesById, today } = usePortfolio();
  const startProcedure = useStartProcedure();

  function startRenewal() {
    const documentType = documentTypesById.get(document.typeId);
    return startProcedure(buildRenewalFields({ document, documentType, ownerId: user.id, today }));
  }

  return { openProcedure: findOpenProcedure(procedures, document.id), startRenewal };
}
