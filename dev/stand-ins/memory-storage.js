const MAX_ROW_BYTES = 2 * 1024 ** 2;
const MAX_TOTAL_BYTES = 6 * 1024 ** 2;

/** AsyncStorage in memory, with Android's limits: a large row can be written but not read. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    async getItem(key) {
      const sizeBytes = Buffer.byteLength(values.get(key) ?? '');
      if (sizeBytes > MAX_ROW_BYTES)
        throw new Error(`Row "${key}" has ${sizeBytes} bytes; the limit is ${MAX_ROW_BYTES}`);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      const totalBytes = Buffer.byteLength([...new Map(values).set(key, value).values()].join(''));
      if (totalBytes > MAX_TOTAL_BYTES)
        throw new Error(`Storage would hold ${totalBytes} bytes; the limit is ${MAX_TOTAL_BYTES}`);
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
