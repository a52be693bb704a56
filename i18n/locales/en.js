import commonText from './sections/common.json';
import formatText from './sections/format.json';
import tabsText from './sections/tabs.json';
import discardText from './sections/discard.json';
import crashText from './sections/crash.json';
import notFoundText from './sections/notFound.json';
import recoveryText from './sections/recovery.json';
import subjectsText from './sections/subjects.json';
import examsText from './sections/exams.json';
import importText from './sections/import.json';
import availabilityText from './sections/availability.json';
import generationText from './sections/generation.json';
import planText from './sections/plan.json';
import sessionEditorText from './sections/sessionEditor.json';
import missedText from './sections/missed.json';
import exportText from './sections/export.json';
import timerText from './sections/timer.json';
import historyText from './sections/history.json';
import settingsText from './sections/settings.json';
import remindersText from './sections/reminders.json';
import backupText from './sections/backup.json';
import onboardingText from './sections/onboarding.json';
import subjectPageText from './sections/subjectPage.json';
import topicsText from './sections/topics.json';
import weekText from './sections/week.json';
import dayMenuText from './sections/dayMenu.json';
import progressText from './sections/progress.json';
import seasonsText from './sections/seasons.json';

export default {
  common: commonText,
  format: formatText,
  tabs: tabsText,
  discard: discardText,
  crash: crashText,
  notFound: notFoundText,
  recovery: recoveryText,
  subjects: subjectsText,
  exams: examsText,
  import: importText,
  availability: availabilityText,
  generation: generationText,
  plan: planText,
  sessionEditor: sessionEditorText,
  missed: missedText,
  export: exportText,
  timer: timerText,
  history: historyText,
  settings: settingsText,
  reminders: remindersText,
  backup: backupText,
  onboarding: onboardingText,
  subjectPage: subjectPageText,
  topics: topicsText,
  week: weekText,
  dayMenu: dayMenuText,
  progress: progressText,
  seasons: seasonsText,
};
