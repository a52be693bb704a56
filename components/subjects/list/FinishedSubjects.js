import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import { SPACING } from '../../../theme/tokens';
import { CardList } from '../../ui/Card';
import { DisclosureRow } from '../../ui/DisclosureRow';
import { ListRow } from '../../ui/ListRow';
import { SubjectAvatar } from '../../ui/SubjectAvatar';
import { openSubjectPage } from '../subjectRoutes';
import { useFinishedSubjects } from './useSubjectGroup';

/** The subjects whose exams are over. They start collapsed when `hasActiveSubjects`. */
export function FinishedSubjects({ hasActiveSubjects }) {
  const { t } = useTranslation();
  const subjects = useFinishedSubjects();
  const [isExpanded, setIsExpanded] = useState(!hasActiveSubjects);
  if (subjects.length === 0) return null;

  return (
    <CardList style={hasActiveSubjects ? styles.belowList : styles.belowHeader}>
      <DisclosureRow
        title={t('subjects.finished.title')}
        subtitle={t('common.subjectCount', { count: subjects.length })}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded &&
        subjects.map((subject) => (
          <ListRow
            key={subject.id}
            hasChevron
            title={subject.name}
            subtitle={t('subjects.status.finished')}
            leading={<SubjectAvatar subject={subject} />}
            onPress={() => openSubjectPage(subject.id)}
          />
        ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  belowList: { marginTop: SPACING.md },
  belowHeader: { marginTop: SPACING.xs },
});
