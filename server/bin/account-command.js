import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { newPasswordSchema } from '@lindero/domain/accounts';
import { z } from 'zod';
import { createSetPasswordLink } from '../src/modules/auth/password-service.js';
import { hashPassword } from '../src/modules/auth/secrets.js';
import { runCommand } from '../src/run-command.js';
import { withCommandContext } from './command-context.js';

/**
 * Runs a command that creates one account, and prints the result as JSON. `optionSchemas` maps each
 * required option to its schema; `createAccount(context, options, passwordHash)` returns the user.
 */
export function runAccountCommand(optionSchemas, createAccount) {
  return runCommand(async () => {
    const stringOptions = Object.keys(optionSchemas).map((name) => [name, { type: 'string' }]);
    const { values } = parseArgs({
      options: { ...Object.fromEntries(stringOptions), 'password-stdin': { type: 'boolean' } },
    });
    const options = z.object(optionSchemas).parse(values);
    const passwordHash = values['password-stdin'] ? await hashPassword(await readPassword()) : null;

    await withCommandContext(passwordHash ? [] : ['PUBLIC_URL'], async (context) => {
      const user = await createAccount(context, options, passwordHash);
      const setPasswordLink = passwordHash ? undefined : await createSetPasswordLink(context, user);
      console.log(
        JSON.stringify(
          { orgId: user.orgId, userId: user.id, email: user.email, setPasswordLink },
          null,
          2,
        ),
      );
    });
  });
}

async function readPassword() {
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  return z.object({ password: newPasswordSchema }).parse({ password }).password;
}
