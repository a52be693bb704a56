import { i18n } from '../i18n/i18n';
import { dropEarlierSeasons } from '../services/seasons/earlierSeasons';
import { reindexSubjects } from '../services/subjects/subjectOrder';

export function createSeasonSlice({ get }) {
  return {
    deleteEarlierSeasons(seasonStart) {
      const changes = dropEarlierSeasons(get(), seasonStart);
      const subjects = reindexSubjects(changes.subjects);
      get().commitWithUndo({ ...changes, subjects }, i18n.t('seasons.deleted'));
    },
  };
}
