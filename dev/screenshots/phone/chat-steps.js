/** Sends `text` from the chat's composer, and waits until the question is no longer pending. */
export async function askQuestion(phone, text) {
  await sendQuestion(phone, text);
  await phone.page.getByText('Buscando…').waitFor({ state: 'hidden' });
}

export async function sendQuestion(phone, text) {
  await phone.type(/^Pregunta sobre/, text);
  await phone.press('Enviar pregunta');
  await phone.waitForText(text);
}
