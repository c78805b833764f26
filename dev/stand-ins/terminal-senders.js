export const terminalMailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
  },
};

export const terminalPushSender = {
  async sendPush({ platform, title, body }) {
    console.log(`\nPush to ${platform}: ${title}. ${body}\n`);
    return 'sent';
  },
};
