import { createMemoryStorage } from '@lindero/dev/stand-ins/memory-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createPersistOptions, createQueryClient } from './queryClient.js';

test("a cache above Android's row limit is restored with its newest queries", async () => {
  const options = createPersistOptions({ storage: createMemoryStorage(), userId: 'user' });
  const queryClient = createQueryClient();
  for (let index = 1; index <= 10; index += 1)
    queryClient.setQueryData([index], 'ñ'.repeat(250_000), { updatedAt: index });
  await persistQueryClientSave({ ...options, queryClient });
  const restoredClient = createQueryClient();

  await persistQueryClientRestore({ ...options, queryClient: restoredClient });

  expect(
    restoredClient
      .getQueryCache()
      .getAll()
      .map((query) => query.queryKey),
  ).toEqual([[10], [9]]);
});
