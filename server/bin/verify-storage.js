import { createStorage } from '../src/adapters/storage.js';
import { findStorageProblems } from '../src/modules/documents/storage-verification.js';
import { runCommand } from '../src/run-command.js';
import { withCommandContext } from './command-context.js';

await runCommand(() =>
  withCommandContext(['STORAGE_DIRECTORY'], async (context) => {
    const storage = createStorage(context.config.STORAGE_DIRECTORY);
    let problemCount = 0;
    for await (const { problem, storageKey } of findStorageProblems({ ...context, storage })) {
      console.log(`${problem}\t${storageKey}`);
      problemCount += 1;
    }
    console.log(`Missing, corrupt or orphaned files: ${problemCount}`);
    if (problemCount > 0) process.exitCode = 1;
  }),
);
