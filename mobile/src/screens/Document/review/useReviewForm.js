import { documentConfirmationSchema } from '@lindero/domain/documents';
import { hasRole } from '@lindero/domain/roles';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { useConfirmDocument, useSaveCadastralKey } from '../../../api/documents.js';
import { useCurrentUser, usePortfolio } from '../../../api/portfolio.js';
import { useForm } from '../../../lib/useForm.js';
import { planFiling } from './filingPlan.js';
import { buildConfirmation, getConfirmationErrors, getInitialValues } from './reviewValues.js';

/**
 * Returns the `form` that confirms `document`, the `plan` for its present values, and the props of
 * its two checkboxes. `cadastralKeyOffer` is null unless an admin can give the property a key.
 */
export function useReviewForm(document, onFiled) {
  const portfolio = usePortfolio();
  const isAdmin = hasRole(useCurrentUser(), 'admin');
  const confirmation = useConfirmDocument(document.id);
  const keySaving = useSaveCadastralKey();
  const [initialValues] = useState(() => getInitialValues(document, portfolio));
  const [historyChoice, setHistoryChoice] = useState(null);
  // An id, so that choosing another property withdraws the consent.
  const [keyRecipientId, setKeyRecipientId] = useState(null);

  const buildFields = (values) => buildConfirmation(values, document, portfolio);

  function findOfferedKey({ propertyId, extracted }) {
    const lacksKey = portfolio.propertiesById.get(propertyId)?.cadastralKey === null;
    const { cadastralKey } = { ...document.extracted, ...extracted };
    return isAdmin && lacksKey ? cadastralKey : undefined;
  }

  const form = useForm({
    initialValues,
    schema: z.preprocess(buildFields, documentConfirmationSchema),
    validate: (values) => getConfirmationErrors(buildFields(values), portfolio),
    async onSubmit(fields) {
      const { isHistory } = planFiling({ document, fields, historyChoice, portfolio });
      const cadastralKey = findOfferedKey(fields);
      if (cadastralKey && keyRecipientId === fields.propertyId)
        await keySaving.mutateAsync({ propertyId: fields.propertyId, cadastralKey });
      onFiled(await confirmation.mutateAsync({ ...fields, isHistory }));
    },
  });

  const { propertyId } = form.values;
  // The plan is recomputed on each keystroke, which must not scan the whole organization.
  const propertyPortfolio = useMemo(() => {
    const documents = portfolio.documents.filter((other) => other.propertyId === propertyId);
    return { ...portfolio, documents };
  }, [portfolio, propertyId]);
  const fields = buildFields(form.values);
  const plan = planFiling({ document, fields, historyChoice, portfolio: propertyPortfolio });
  const cadastralKey = findOfferedKey(fields);

  return {
    form,
    plan,
    hasUnsavedChanges: form.dirty || historyChoice !== null || keyRecipientId !== null,
    historyProps: { value: plan.isHistory, onChange: setHistoryChoice },
    cadastralKeyOffer: cadastralKey
      ? {
          label: `Guardar la clave catastral ${cadastralKey} en el inmueble`,
          value: keyRecipientId === propertyId,
          onChange: (isAccepted) => setKeyRecipientId(isAccepted ? propertyId : null),
        }
      : null,
  };
}
