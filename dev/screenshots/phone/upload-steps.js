/** Presses `buttonName`, and answers the file chooser that stands in for its picker with `files`. */
export async function chooseFiles(phone, buttonName, files) {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.press(buttonName),
  ]);
  await fileChooser.setFiles(files);
}

export async function openUploads(phone) {
  await phone.press('Subir documento');
  await phone.press('Ver cargas');
}
