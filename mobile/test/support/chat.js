import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from './interactions.js';
import { renderSignedInApp } from './renderApp.js';

export const COMPOSER_LABEL = /^Pregunta sobre/;

/** Opens the assistant as `account`, and returns the device. */
export async function openAssistant(account) {
  const device = await renderSignedInApp(account);
  await pressControl('Preguntar');
  await screen.findByLabelText(COMPOSER_LABEL);
  return device;
}

export async function askQuestion(text) {
  await typeText(COMPOSER_LABEL, text);
  await pressControl('Enviar pregunta');
}
