/** Server settings for development and tests. Mail goes to a stand-in, so SMTP_URL is not used. */
export const LOCAL_ENVIRONMENT = {
  PUBLIC_URL: 'http://localhost:3000',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Lindero <avisos@lindero.example>',
  COOKIE_SECRET: 'cookie secret for development only',
};
