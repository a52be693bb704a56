import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/tokens';
import { Columns } from '../../ui/Columns';
import { SectionHeader } from '../../ui/SectionHeader';
import { NextExamCard } from './NextExamCard';
import { AddSubjectButton, ImportExamsButton } from './SubjectButtons';

export function SubjectListHeader({ canReorder }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <NextExamCard />
      <Columns gap={SPACING.sm}>
        <AddSubjectButton />
        <ImportExamsButton />
      </Columns>
      <SectionHeader
        title={t('subjects.order.title')}
        detail={canReorder ? t('subjects.order.hint') : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
