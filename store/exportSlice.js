import { i18n } from '../i18n/i18n';
import { loadCalendarFileModule } from '../services/export/lazyLibraries';

export function createExportSlice({ get, services }) {
  return {
    /** Shares `selection` as a calendar file, and stores its events for the next one. */
    async sendCalendarFile(selection, formatter) {
      const { createCalendarFile } = await loadCalendarFileModule();
      const context = { now: new Date(), t: i18n.t, formatter };
      const { file, sentEvents } = createCalendarFile(selection, get(), context);
      // Undo cannot recall a file. The commit precedes the share sheet, beneath which the system
      // may end the app.
      get().commitOutsideUndo({ sentEvents });
      return services.files.shareText(file);
    },
  };
}
