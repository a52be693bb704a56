import { i18n } from '../i18n/i18n';
import { hashPlanInput, isPlanUpToDate } from '../services/planner/hashPlanInput';
import { dropEarlierSeasons } from '../services/seasons/earlierSeasons';
import { reindexSubjects } from '../services/subjects/subjectOrder';

export function createSeasonSlice({ get }) {
  return {
    /** Deletes what precedes `seasonStart`. A plan that was up to date stays so. */
    deleteEarlierSeasons(seasonStart) {
      const { planSettings, commitWithUndo } = get();
      const changes = dropEarlierSeasons(get(), seasonStart);
      changes.subjects = reindexSubjects(changes.subjects);
      if (isPlanUpToDate(get())) {
        changes.planSettings = {
          ...planSettings,
          inputHash: hashPlanInput({ ...get(), ...changes }),
        };
      }
      commitWithUndo(changes, i18n.t('seasons.deleted'));
    },
  };
}
