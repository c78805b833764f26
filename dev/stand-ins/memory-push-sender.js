/** Collects pushes in `sentPushes` instead of sending them. */
export function createMemoryPushSender() {
  const sentPushes = [];
  return {
    sentPushes,
    async sendPush(push) {
      sentPushes.push(push);
      return 'sent';
    },
  };
}
