import { createStore } from 'zustand/vanilla';

import { createAvailabilitySlice } from './availabilitySlice';
import { createChangeSlice } from './changeSlice';
import { createExportSlice } from './exportSlice';
import { createDaySlice } from './daySlice';
import { createImportSlice } from './importSlice';
import { createLogSlice } from './logSlice';
import { createPlanSlice } from './planSlice';
import { createPlanTabSlice } from './planTabSlice';
import { createSeasonSlice } from './seasonSlice';
import { createSessionSlice } from './sessionSlice';
import { createSettingsSlice } from './settingsSlice';
import { createStorageSlice } from './storageSlice';
import { createSubjectSlice } from './subjectSlice';
import { createTimerSlice } from './timerSlice';
import { createTopicSlice } from './topicSlice';

/** Builds the store on `services`. Its collections hold defaults until `loadData` resolves. */
export function createAppStore(services) {
  return createStore((set, get, store) => {
    const sliceContext = { set, get, store, services };
    return {
      ...createStorageSlice(sliceContext),
      ...createChangeSlice(sliceContext),
      ...createSubjectSlice(sliceContext),
      ...createTopicSlice(sliceContext),
      ...createImportSlice(sliceContext),
      ...createAvailabilitySlice(sliceContext),
      ...createPlanSlice(sliceContext),
      ...createSeasonSlice(sliceContext),
      ...createPlanTabSlice(sliceContext),
      ...createDaySlice(sliceContext),
      ...createSessionSlice(sliceContext),
      ...createTimerSlice(sliceContext),
      ...createLogSlice(sliceContext),
      ...createExportSlice(sliceContext),
      ...createSettingsSlice(sliceContext),
    };
  });
}
