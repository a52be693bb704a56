import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import { SPACING } from '../../../theme/tokens';
import { Columns } from '../../ui/Columns';
import { SectionHeader } from '../../ui/SectionHeader';
import { NextExamCard } from './NextExamCard';
import { StudyTimesNotice } from './StudyTimesNotice';
import { AddSubjectButton, ImportExamsButton } from './SubjectButtons';

export function SubjectListHeader({ subjectCount }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <StudyTimesNotice />
      <NextExamCard />
      <Columns gap={SPACING.sm}>
        <AddSubjectButton />
        <ImportExamsButton />
      </Columns>
      {subjectCount > 0 && (
        <SectionHeader
          title={t('subjects.order.title')}
          detail={subjectCount > 1 ? t('subjects.order.hint') : null}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
