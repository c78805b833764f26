/** Makes `values.token` the only token of its session, and takes it from any other session. */
export function savePushToken(directory, values) {
  return directory.transaction().execute(async (transaction) => {
    await deletePushTokens(transaction, { sessionId: values.sessionId });
    await transaction
      .insertInto('pushTokens')
      .values(values)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(values))
      .execute();
  });
}

/** Returns the tokens whose columns equal `criteria`. */
export function fetchPushTokens(executor, criteria) {
  return executor
    .selectFrom('pushTokens')
    .select(['token', 'platform', 'sessionId'])
    .where((builder) => builder.and(criteria))
    .execute();
}

export async function deletePushTokens(executor, criteria) {
  await executor
    .deleteFrom('pushTokens')
    .where((builder) => builder.and(criteria))
    .execute();
}
