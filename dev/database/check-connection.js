import { runCommand } from '@lindero/server/run-command';
import { checkDatabaseServer } from './databases.js';

await runCommand(checkDatabaseServer);
