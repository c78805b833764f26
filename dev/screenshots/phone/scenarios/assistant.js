import { getSuccessBody } from '../../../testing/api-client.js';
import { askQuestion, sendQuestion } from '../chat-steps.js';
import { createLongTextAccount } from '../long-text-account.js';
import { SMALL_VIEWPORT } from '../phone.js';

// The history is per user, so each scenario that asks signs in as a different one.
export const SCENARIOS = [
  {
    name: 'answers',
    async run(phone) {
      await phone.press('Preguntar');
      await phone.waitForText('¿Qué es lo más urgente?');
      await phone.capture('assistant-empty');
      await askQuestion(phone, '¿Qué licencias vencen en los próximos 60 días en Jalisco?');
      await askQuestion(phone, '¿y cuánto pagamos de predial en Chapalita?');
      await phone.capture('assistant');
      await askQuestion(phone, '¿Qué documentos faltan?');
      await phone.capture('assistant-collapsed');
      await phone.press(/^Ver los \d+ inmuebles/);
      await phone.capture('assistant-properties');
      await phone.press('Cerrar');
      await phone.press(/^Ver \d+ más/);
      await phone.capture('assistant-expanded');
      await phone.press('Opciones de la conversación');
      await phone.capture('assistant-menu');
      await phone.press('Borrar conversación');
      await phone.capture('assistant-clear');
    },
  },
  {
    name: 'failures',
    login: 'member',
    async run(phone) {
      await phone.failRequests(/^\/chat/);
      await phone.press('Preguntar');
      await phone.waitForText('Reintentar');
      await phone.capture('assistant-error');
      await phone.restoreRequests();
      await askQuestion(phone, '¿Va a llover mañana?');
      await phone.capture('assistant-refusal');
      await phone.failRequests(/^\/chat/);
      await sendQuestion(phone, '¿Qué trámites llevo?');
      await phone.waitForText('Reintentar');
      await phone.capture('assistant-failed');
      await phone.setOffline(true);
      await phone.capture('assistant-offline');
      await phone.stallRequests(/^\/chat/);
      await phone.setOffline(false);
      await phone.press('Reintentar');
      await phone.capture('assistant-pending');
    },
  },
  {
    name: 'loading',
    async run(phone) {
      await phone.stallRequests(/^\/chat/);
      await phone.press('Preguntar');
      await phone.capture('assistant-loading');
    },
  },
  {
    name: 'small',
    viewport: SMALL_VIEWPORT,
    async login(server) {
      const admin = await createLongTextAccount(server);
      for (let dayCount = 10; dayCount <= 130; dayCount += 10) {
        await getSuccessBody(
          admin.post('/chat/copilot', { text: `¿Qué vence en ${dayCount} días?` }),
        );
      }
      return admin;
    },
    async run(phone) {
      await phone.press('Preguntar');
      await phone.waitForText('130 días');
      await phone.capture('assistant-history-small');
      await askQuestion(phone, '¿Cuánto suman las licencias vencidas?');
      await phone.capture('assistant-small');
    },
  },
];
