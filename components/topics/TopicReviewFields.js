import { StyleSheet } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CheckboxMark } from '../ui/SelectionMarks';
import { ConfidencePicker } from './ConfidencePicker';

/** One topic's part of "How did it go?". `onChange` receives the changed fields of `topic`. */
export function TopicReviewFields({ topic, onChange }) {
  const { t } = useTranslation();

  return (
    <>
      <AppText role="heading" variant="heading">
        {topic.title}
      </AppText>
      <ConfidencePicker
        title={topic.title}
        value={topic.confidence}
        onChange={(confidence) => onChange({ confidence })}
      />
      <Card
        role="checkbox"
        label={t('topics.review.carryOn')}
        accessibilityHint={topic.title}
        aria-checked={topic.isInProgress}
        onPress={() => onChange({ isInProgress: !topic.isInProgress })}
        style={styles.checkbox}
      >
        <CheckboxMark isChecked={topic.isInProgress} />
        <AppText style={styles.checkboxLabel}>{t('topics.review.carryOn')}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  checkboxLabel: { flex: 1 },
});
