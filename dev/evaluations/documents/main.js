/**
 * Usage: npm run eval:documents -- DIRECTORY [--today YYYY-MM-DD]
 *
 * DIRECTORY holds `files/`, `manifest.json` and `properties.json`; see docs/document-reading.md.
 */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getToday, isCalendarDate } from '@lindero/domain/calendar-dates';
import { ACCEPTED_MIME_TYPES, FILE_EXTENSIONS_BY_MIME_TYPE } from '@lindero/domain/uploads';
import { createClassifier } from '@lindero/server/classification/classifier';
import { ConfigError } from '@lindero/server/config';
import { runCommand } from '@lindero/server/run-command';
import { loadDataSet } from './data-set.js';
import { formatReport, scoreSample } from './scoring.js';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { today: { type: 'string', default: getToday(Date.now()) } },
  });
  if (positionals.length !== 1 || !isCalendarDate(values.today))
    throw new ConfigError('Usage: npm run eval:documents -- DIRECTORY [--today YYYY-MM-DD]');

  const { samples, ...portfolio } = await loadDataSet(positionals[0]);
  const input = { ...portfolio, today: values.today };
  const classifier = createClassifier();
  const scores = [];
  try {
    for (const sample of samples) {
      const { analysis } = await classifier.classifyDocument({
        ...input,
        filePath: path.resolve(positionals[0], 'files', sample.file),
        mimeType: getMimeType(sample.file),
        origin: 'phone',
        signal: new AbortController().signal,
      });
      scores.push(scoreSample(sample, analysis, input));
    }
  } finally {
    await classifier.close();
  }
  console.log(formatReport(scores).join('\n'));
});

function getMimeType(fileName) {
  const extension = path.extname(fileName).slice(1).toLowerCase().replace('jpeg', 'jpg');
  const mimeType = ACCEPTED_MIME_TYPES.find(
    (type) => FILE_EXTENSIONS_BY_MIME_TYPE[type] === extension,
  );
  if (!mimeType) throw new ConfigError(`${fileName} is not a PDF, JPEG, PNG or HEIC file`);
  return mimeType;
}
