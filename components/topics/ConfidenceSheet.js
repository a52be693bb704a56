import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import { findById } from '../../utils/records';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { createSheetComponent } from '../ui/createSheetComponent';
import { TextButton } from '../ui/TextButton';
import { ConfidencePicker } from './ConfidencePicker';

function ConfidenceSheetContent({ sheet }) {
  const { id, title, confidence: initialConfidence } = sheet.payload;
  const { t } = useTranslation();
  const currentConfidence = useAppStore((state) => findById(state.topics, id)?.confidence);
  const updateTopic = useAppStore((state) => state.updateTopic);

  function rateAndClose(confidence) {
    updateTopic(id, { confidence });
    sheet.close();
  }

  return (
    <BottomSheet sheet={sheet} title={t('topics.rating.title')}>
      <AppText variant="heading">{title}</AppText>
      <ConfidencePicker title={title} value={currentConfidence} onChange={rateAndClose} />
      <AppText variant="caption" color="textSecondary">
        {t('topics.rating.hint')}
      </AppText>
      {initialConfidence && (
        <TextButton
          label={t('topics.rating.clear')}
          onPress={() => rateAndClose(null)}
          style={styles.clearButton}
        />
      )}
    </BottomSheet>
  );
}

/** Rates a topic at once. Open `sheet` with the topic. */
export const ConfidenceSheet = createSheetComponent(ConfidenceSheetContent);

const styles = StyleSheet.create({
  clearButton: { alignSelf: 'flex-start' },
});
