import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { openAllExams } from '../subjectRoutes';

/** Stands in place of a countdown once every exam has ended. */
export function ExamsFinishedRow() {
  const { t } = useTranslation();

  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={icons.circleCheck} tone="success" size={40} />}
      title={t('exams.countdown.finished')}
      subtitle={t('exams.countdown.seeAll')}
      onPress={openAllExams}
    />
  );
}
