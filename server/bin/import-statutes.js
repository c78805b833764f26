/** Usage: npm run legal:import -- [DIRECTORY] */
import { parseArgs } from 'node:util';
import { ConfigError } from '../src/config.js';
import { readDataFile } from '../src/modules/legal/data-files.js';
import { importStatutes } from '../src/modules/legal/import/service.js';
import {
  listDirectoryStatutes,
  listDownloadableStatutes,
} from '../src/modules/legal/import/statute-files.js';
import { runCommand } from '../src/run-command.js';
import { withCommandContext } from './command-context.js';

await runCommand(async () => {
  const [directory, ...otherArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (otherArguments.length > 0)
    throw new ConfigError('Usage: npm run legal:import -- [DIRECTORY]');
  const entries = directory
    ? await listDirectoryStatutes(directory)
    : listDownloadableStatutes(await readDataFile('catalog.json'));

  const { statutes, failures } = await withCommandContext([], (context) =>
    importStatutes(context, entries),
  );

  for (const statute of statutes) console.log(describeStatute(statute));
  for (const { slug, reason } of failures) console.error(`${slug}: not imported. ${reason}`);
  console.log(`Imported ${statutes.length} of ${entries.length} statutes`);
  if (failures.length > 0) process.exitCode = 1;
});

function describeStatute({ slug, articles, repealedCount, publishedOn, expectedArticleCount }) {
  const articleCount = articles.length + repealedCount;
  const description = `${slug}: ${articleCount} articles (${articles.length} in force, ${repealedCount} repealed), text of ${publishedOn}`;
  return articleCount === (expectedArticleCount ?? articleCount)
    ? description
    : `${description}. WARNING: expectedArticleCount is ${expectedArticleCount}`;
}
