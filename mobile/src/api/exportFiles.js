/** Each function returns the `file` of an ExportSheet. */
import {
  getPropertyZipFileName,
  getReportFileName,
  getReviewZipFileName,
  getSlotWorkbookFileName,
  WORKBOOK_MIME_TYPE,
  ZIP_MIME_TYPE,
} from '@lindero/domain/file-names';

export function describeReportPdf(today) {
  return { path: '/reports/pdf', fileName: getReportFileName(today), mimeType: 'application/pdf' };
}

export function describeSlotWorkbook(today) {
  return {
    path: '/reports/xlsx',
    fileName: getSlotWorkbookFileName(today),
    mimeType: WORKBOOK_MIME_TYPE,
  };
}

export function describePropertyZip(property) {
  return {
    path: `/properties/${property.id}/zip`,
    fileName: getPropertyZipFileName(property),
    mimeType: ZIP_MIME_TYPE,
  };
}

export function describeReviewZip(review) {
  return {
    path: `/reviews/${review.id}/zip`,
    fileName: getReviewZipFileName(review),
    mimeType: ZIP_MIME_TYPE,
  };
}
