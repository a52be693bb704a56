import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeSampleExam } from '../../../services/import/preview/columnText';
import { SPACING } from '../../../theme/tokens';
import { CardList } from '../../ui/Card';
import { DateTile } from '../../ui/DateTile';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';

/** The first exam that the chosen columns give. */
export function SampleExam({ exam }) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <View style={styles.sample}>
      <SectionLabel title={t('import.columns.sample')} />
      <CardList>
        <ListRow
          leading={<DateTile date={exam.date} />}
          title={exam.title}
          subtitle={describeSampleExam(exam, formatter)}
        />
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { gap: SPACING.md, marginTop: SPACING.lg },
});
