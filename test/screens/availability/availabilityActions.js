import { renderApp } from '../../renderApp';
import { pressButton } from '../../userActions';

export function renderAvailability(data, options) {
  return renderApp({ path: '/availability', data, ...options });
}

/** Presses Save, and returns the stored collection named `collectionName`. */
export async function saveAndReadCollection(app, collectionName) {
  await pressButton('Save availability');
  return app.readCollection(collectionName);
}
