/** Entry file of the child processes that classifier.js starts. */
import './child-lifecycle.js';
import { analyzeDocument } from './analysis/analyze-document.js';
import { createOcrEngine } from './reading/ocr/ocr-engine.js';
import { readDocument } from './reading/read-document.js';
import { joinPageText } from './reading/reading-order.js';
import { warmUpAnalysis } from './warm-up.js';

// No page starts after maxDurationMs, which leaves the last one over half of the job's timeout.
const CLASSIFICATION_OCR_BUDGET = { maxPageCount: 6, maxDurationMs: 25_000 };
const TASK_HANDLERS = { classifyDocument, readAllPages };

const { threadCount, shouldPreloadModels } = JSON.parse(process.argv[2]);
const ocrEngine = createOcrEngine(threadCount);
if (shouldPreloadModels) await Promise.all([ocrEngine.loadModels(), warmUpAnalysis()]);

process.on('message', async ({ name, input }) => {
  try {
    process.send({ result: await TASK_HANDLERS[name](input) });
  } catch (error) {
    process.send({ error });
  }
});

async function classifyDocument({ filePath, mimeType, documentTypes, properties, today }) {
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

async function readAllPages({ filePath, mimeType }) {
  const { pages, ...result } = await readDocument({ filePath, mimeType, ocrEngine });
  return { ...result, text: joinPageText(pages) };
}
