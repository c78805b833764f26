/** Entry file of the child processes that classifier.js starts. Each export is a task. */
import { setPriority } from 'node:os';
import { analyzeDocument } from './analysis/analyze-document.js';
import { createOcrEngine } from './reading/ocr/ocr-engine.js';
import { readDocument } from './reading/read-document.js';
import { joinPageText } from './reading/reading-order.js';

const CLASSIFICATION_OCR_BUDGET = { maxPageCount: 6, maxDurationMs: 25_000 };

const { threadCount, priority } = JSON.parse(process.argv[2]);
if (priority !== undefined) setPriority(priority);
const ocrEngine = await createOcrEngine(threadCount);

export async function classifyDocument({ filePath, mimeType, documentTypes, properties, today }) {
  const { pages, ...result } = await readDocument({
    filePath,
    mimeType,
    ocrEngine,
    ocrBudget: CLASSIFICATION_OCR_BUDGET,
  });
  const analysis =
    result.outcome === 'read' ? analyzeDocument({ pages, documentTypes, properties, today }) : null;
  return { ...result, text: joinPageText(pages), analysis };
}

export async function readFullText({ filePath, mimeType }) {
  const { pages } = await readDocument({ filePath, mimeType, ocrEngine });
  return joinPageText(pages);
}
