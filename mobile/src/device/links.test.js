import { links } from './links.js';

jest.mock('expo-linking', () => ({ getInitialURL: async () => 'lindero://sign-in' }));

test('the launch URL is given once, so a later sign-out does not replay its magic link', async () => {
  expect([await links.takeInitialUrl(), await links.takeInitialUrl()]).toEqual([
    'lindero://sign-in',
    null,
  ]);
});
