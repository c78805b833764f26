/** Each origin has its own queue and OCR processes, so a bulk import cannot delay a phone. */
export const CLASSIFICATION_JOB_NAMES = {
  phone: 'classify-phone-upload',
  bulk: 'classify-bulk-upload',
};

export const TEXT_INDEXING_JOB_NAME = 'index-document-text';
