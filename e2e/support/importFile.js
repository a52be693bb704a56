import { chooseFile, tapButton } from './userActions';

/** From the Subjects tab, opens a file named `name` whose `content` is text or bytes. */
export async function importFile(page, name, content) {
  await tapButton(page, 'Import exams');
  await tapButton(page, /^Choose a file/);
  await chooseFile(page, name, content);
}
