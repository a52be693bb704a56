import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { RadioCard } from '../ui/RadioCard';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CalendarThumbnail, ExamsThumbnail, ListThumbnail } from './FormatThumbnails';

const THUMBNAILS_BY_FORMAT = {
  calendar: <CalendarThumbnail />,
  list: <ListThumbnail />,
  exams: <ExamsThumbnail />,
};

/** Picks the format. A compact layout omits the thumbnails to keep the dates in view. */
export function FormatPicker({ value, onChange }) {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const label = t('export.format');
  const options = Object.keys(THUMBNAILS_BY_FORMAT).map((format) => ({
    value: format,
    label: t(`export.formats.${format}`),
  }));

  if (isCompactLayout) {
    return <SegmentedControl label={label} options={options} value={value} onChange={onChange} />;
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <RadioCard
          key={option.value}
          label={option.label}
          accessibilityHint={t(`export.formatHints.${option.value}`)}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.card}
        >
          {THUMBNAILS_BY_FORMAT[option.value]}
          <AppText variant="bodyStrong" isCentered>
            {option.label}
          </AppText>
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1 },
});
