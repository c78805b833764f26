import { newDocumentTypeSchema, OTHER_TYPE_KEY } from '@lindero/domain/document-types';
import { idSchema } from '@lindero/domain/field-schemas';
import { z } from 'zod';
import { createNotFoundError } from '../../errors.js';
import {
  createDocumentType,
  editDocumentType,
  listDocumentTypes,
} from '../../modules/document-types/service.js';
import { redirectWithFlash } from '../cookies.js';
import { processForm, readCheckedValues } from '../forms.js';
import { renderAdminPage, renderFragment } from '../rendering.js';
import { computeTypeImpact, getUnchangedImpact } from '../type-impact.js';

const NEW_TYPE = {
  id: 'new',
  key: null,
  name: '',
  keywords: [],
  requiredFor: [],
  expires: true,
  leadDays: null,
};
const TYPE_OPTIONS = { schema: { params: z.object({ id: idSchema.or(z.literal(NEW_TYPE.id)) }) } };

const typeFormSchema = z.preprocess(readTypeForm, newDocumentTypeSchema);
const impactFormSchema = z.preprocess(
  readTypeForm,
  newDocumentTypeSchema.omit({ name: true, keywords: true }),
);

export function registerDocumentTypeRoutes(server, context) {
  const loadPortfolio = ({ actor }) => context.portfolioCache.loadPortfolio(actor.orgId);

  async function loadType({ actor, params }) {
    if (params.id === NEW_TYPE.id) return NEW_TYPE;
    const documentTypes = await listDocumentTypes(context, actor);
    const documentType = documentTypes.find(({ id }) => id === params.id);
    if (!documentType) throw createNotFoundError('No encontramos ese tipo de documento');
    return documentType;
  }

  async function renderTypeForm(reply, form) {
    const documentType = await loadType(reply.request);
    return renderAdminPage(context, reply, 'document-type', {
      documentType,
      canBeRequired: documentType.key !== OTHER_TYPE_KEY,
      impact: getUnchangedImpact(await loadPortfolio(reply.request), documentType),
      values: {
        ...documentType,
        keywords: documentType.keywords.join(', '),
        leadDays: documentType.leadDays?.join(', '),
      },
      ...form,
    });
  }

  server.get('/document-types', async ({ actor }, reply) =>
    renderAdminPage(context, reply, 'document-types', {
      documentTypes: await listDocumentTypes(context, actor),
    }),
  );

  server.get('/document-types/:id', TYPE_OPTIONS, (request, reply) => renderTypeForm(reply));

  server.post('/document-types/:id/impact', TYPE_OPTIONS, async (request, reply) => {
    const documentType = await loadType(request);
    const changedType = { ...documentType, ...impactFormSchema.parse(request.body) };
    return renderFragment(reply, 'type-impact', {
      impact: computeTypeImpact(await loadPortfolio(request), changedType),
    });
  });

  server.post('/document-types/:id', TYPE_OPTIONS, (request, reply) =>
    processForm(reply, {
      schema: typeFormSchema,
      renderForm: (form) => renderTypeForm(reply, form),
      async submit(fields) {
        const documentType = await loadType(request);
        await saveType(context, request.actor, documentType, fields);
        return redirectWithFlash(
          reply,
          '/console/document-types',
          `Guardamos el tipo ${fields.name}`,
        );
      },
    }),
  );
}

function saveType(context, actor, documentType, fields) {
  if (documentType === NEW_TYPE) return createDocumentType(context, actor, fields);
  // The stored order is kept, so that the order of the checkboxes is not audited as a change.
  const requiredFor = [...new Set([...documentType.requiredFor, ...fields.requiredFor])].filter(
    (type) => fields.requiredFor.includes(type),
  );
  return editDocumentType(context, actor, documentType.id, { ...fields, requiredFor });
}

function readTypeForm({ name, keywords = '', requiredFor, expires, leadDays = '' } = {}) {
  const leadDayTexts = String(leadDays)
    .split(/[\s,;y]+/)
    .filter(Boolean);
  return {
    name,
    keywords: String(keywords)
      .split(/[,;\n]/)
      .filter((keyword) => keyword.trim()),
    requiredFor: readCheckedValues(requiredFor),
    expires: Boolean(expires),
    leadDays: leadDayTexts.length > 0 ? leadDayTexts.map(Number) : null,
  };
}
