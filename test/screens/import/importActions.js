import { screen } from '@testing-library/react-native';

import { renderApp } from '../../renderApp';
import { pressButton, pressControl } from '../../userActions';

/** Opens the picker from Subjects and answers it with `file`. */
export async function pickImportFile(app, file) {
  app.services.files.fileToPick = file;
  await pressButton('Import exams');
  await pressButton(/^Choose a file/);
}

/** Launches the app on Subjects with `data` in storage, then picks `file` for import. */
export async function renderImport(file, data) {
  const app = await renderApp({ path: '/subjects', data });
  await pickImportFile(app, file);
  return app;
}

export function queryPreviewRow(title) {
  return screen.queryByRole('checkbox', { name: new RegExp(`^${title},`) });
}

export function togglePreviewRow(title) {
  return pressControl('checkbox', new RegExp(`^${title},`));
}
