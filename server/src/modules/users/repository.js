import { createNotFoundError } from '../../errors.js';

const USER_COLUMNS = ['id', 'orgId', 'email', 'displayName', 'role', 'active'];

export function selectUsers(transaction, orgId) {
  return transaction.selectFrom('users').select(USER_COLUMNS).where('orgId', '=', orgId);
}

export function fetchUsers(transaction, orgId) {
  return selectUsers(transaction, orgId).orderBy('displayName').execute();
}

/** Returns the users with `hasSignedIn`, which is false while an invitation is unanswered. */
export function fetchAccounts(transaction, orgId) {
  return selectUsers(transaction, orgId)
    .select((builder) =>
      builder
        .or([
          builder('passwordHash', 'is not', null),
          builder.exists(
            builder.selectFrom('sessions').select('id').whereRef('userId', '=', 'users.id'),
          ),
        ])
        .as('hasSignedIn'),
    )
    .orderBy('active', 'desc')
    .orderBy('displayName')
    .execute();
}

export function fetchUser(transaction, orgId, userId) {
  return selectUsers(transaction, orgId)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('No encontramos a ese usuario'));
}

/** Returns the user with `passwordHash`, from any organization. */
export function findAccountByEmail(directory, email) {
  return directory
    .selectFrom('users')
    .select([...USER_COLUMNS, 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Returns undefined when the email already has an account. */
export function insertUser(transaction, values) {
  return transaction
    .insertInto('users')
    .values(values)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
}

export function updateUser(transaction, orgId, userId, values) {
  return transaction
    .updateTable('users')
    .set(values)
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}
