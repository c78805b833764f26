const EMPTY_ANALYSIS = {
  propertyId: null,
  typeId: null,
  confidence: 0.5,
  issuedOn: null,
  expiresOn: null,
  hasNoExpiry: false,
  extracted: {},
  sources: {},
  candidates: { propertyIds: [], typeIds: [], dates: [] },
  reviewReason: null,
};

/** Returns a classifier result with the given fields, and empty values for the others. */
export function buildClassifierResult({ analysis, ...result } = {}) {
  return {
    outcome: 'read',
    pageCount: 1,
    text: '',
    isTextComplete: true,
    thumbnail: null,
    preview: null,
    ...result,
    analysis: { ...EMPTY_ANALYSIS, ...analysis },
  };
}

/** Reads nothing: suggests the first property and the first type, with a fixed `confidence`. */
export function createFixedClassifier({ confidence }) {
  return {
    start: async () => {},
    async classifyDocument({ properties, documentTypes }) {
      return buildClassifierResult({
        analysis: {
          confidence,
          propertyId: properties[0]?.id ?? null,
          typeId: documentTypes[0].id,
        },
      });
    },
    readAllPages: async () => buildClassifierResult(),
    close: async () => {},
  };
}
