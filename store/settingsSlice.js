export function createSettingsSlice({ get }) {
  return {
    updateAppSettings(changes) {
      const { appSettings, commitChanges } = get();
      commitChanges({ appSettings: { ...appSettings, ...changes } });
    },
  };
}
