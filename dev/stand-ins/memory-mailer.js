/** Collects messages in `sentMessages` instead of sending them. */
export function createMemoryMailer() {
  const sentMessages = [];
  return {
    sentMessages,
    async sendMail(message) {
      sentMessages.push(message);
    },
  };
}
