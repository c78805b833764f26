/** Each export resolves to `{ fileName, mimeType, body }`, where `body` is a Buffer or a stream. */
import { indexById } from '@lindero/domain/collections';
import {
  getPropertyZipFileName,
  getReportFileName,
  getReviewZipFileName,
  getSlotWorkbookFileName,
  WORKBOOK_MIME_TYPE,
  ZIP_MIME_TYPE,
} from '@lindero/domain/file-names';
import { fetchDocumentTypes } from '../document-types/repository.js';
import { fetchStoredDocuments } from '../documents/repository.js';
import { getProperty } from '../properties/service.js';
import { loadPortfolioReport } from '../reports/service.js';
import { getReview } from '../reviews/service.js';
import { createPropertyZip, createReviewZip } from './document-zips.js';
import { createPortfolioWorkbook } from './portfolio-workbook.js';
import { renderInThread } from './render-pool.js';
import { buildReportTables } from './report-pdf/table-content.js';

const PDF_RENDERER_URL = new URL('report-pdf/renderer.js', import.meta.url);

export async function exportReportPdf(context, actor) {
  const { portfolio, report } = await loadPortfolioReport(context, actor);
  const body = await renderInThread(PDF_RENDERER_URL, {
    organizationName: portfolio.organization.name,
    report,
    tables: await buildReportTables(portfolio, report),
  });
  return { fileName: getReportFileName(report.today), mimeType: 'application/pdf', body };
}

export async function exportSlotWorkbook(context, actor) {
  const portfolio = await context.portfolioCache.loadPortfolio(actor.orgId);
  return {
    fileName: getSlotWorkbookFileName(portfolio.today),
    mimeType: WORKBOOK_MIME_TYPE,
    body: await createPortfolioWorkbook(portfolio),
  };
}

export async function exportPropertyZip(context, actor, propertyId) {
  const { orgId } = actor;
  const property = await getProperty(context, actor, propertyId);
  const slots = await context.database.withOrgReadTransaction(orgId, async (transaction) => {
    const documentIds = property.slots.flatMap(({ document }) => document?.id ?? []);
    const documentsById = indexById(await fetchStoredDocuments(transaction, orgId, documentIds));
    const documentTypesById = indexById(await fetchDocumentTypes(transaction, orgId));
    return property.slots.map((slot) => ({
      ...slot,
      document: slot.document && documentsById.get(slot.document.id),
      documentType: documentTypesById.get(slot.typeId),
    }));
  });
  return {
    fileName: getPropertyZipFileName(property),
    mimeType: ZIP_MIME_TYPE,
    body: createPropertyZip(context, property, slots),
  };
}

export async function exportReviewZip(context, actor, reviewId) {
  const review = await getReview(context, actor, reviewId);
  return {
    fileName: getReviewZipFileName(review),
    mimeType: ZIP_MIME_TYPE,
    body: createReviewZip(context, review),
  };
}
