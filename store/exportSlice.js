import { i18n } from '../i18n/i18n';
import { createCalendarFile } from '../services/export/calendarFile/createCalendarFile';

export function createExportSlice({ set, get, services }) {
  return {
    /** Shares `selection` as a calendar file, and remembers its events for the next one. */
    sendCalendarFile(selection, formatter) {
      const context = { now: new Date(), t: i18n.t, formatter };
      const { file, sentEvents } = createCalendarFile(selection, get(), context);
      // Not through `commitChanges`, because Undo cannot recall a file. It precedes the share sheet,
      // beneath which the system may end the app.
      set({ sentEvents });
      return services.files.shareText(file);
    },
  };
}
