/** Returns the visible control with `role` and the accessible `name`, a whole string or a RegExp. */
export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

export function tapControl(scope, role, name) {
  return getControl(scope, role, name).tap();
}

export function tapButton(scope, name) {
  return tapControl(scope, 'button', name);
}

export function openTab(page, name) {
  return tapControl(page, 'tab', name);
}

/** Answers the open file picker with a file named `name` that holds `text`. */
export async function chooseFile(page, name, text) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from disk');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
