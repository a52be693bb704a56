import { buildExam, buildSubject } from '../../builders/records';
import { renderApp } from '../../renderApp';
import { enterText, pickDate, pressButton } from '../../userActions';

/** Opens the Subjects tab, presses "Add subject" and types `name`. */
export async function renderNewSubject(name, data) {
  const app = await renderApp({ path: '/subjects', data });
  await pressButton('Add subject');
  await enterText('Name', name);
  return app;
}

/** Opens Maths from the Subjects tab. By default it has one exam, Maths Paper 1 on 27 April. */
export async function renderMathsPage(data) {
  const app = await renderApp({
    path: '/subjects',
    data: { subjects: [buildSubject()], exams: [buildExam()], ...data },
  });
  await pressButton(/^Maths, /);
  return app;
}

export async function renderMathsEditor(data) {
  const app = await renderMathsPage(data);
  await pressButton('Edit subject');
  return app;
}

/** From the subject editor, adds an exam with the prefilled title. */
export async function addExam(dayName) {
  await pressButton('Add exam');
  await pickDate('Date', dayName);
  await pressButton('Save exam');
}
