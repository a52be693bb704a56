import { screen } from '@testing-library/react-native';

import { renderApp } from '../../renderApp';
import { pressButton, pressControl } from '../../userActions';

/** Presses "Import exams" and answers the picker with `file`. */
export function pickImportFile(app, file) {
  app.services.files.fileToPick = file;
  return pressButton('Import exams');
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
