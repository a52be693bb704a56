import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { describeConfidence, describeTopicProgress } from '../../services/topics/topicText';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { ConfidenceLabel } from './ConfidenceMeter';

/** A topic with its `progress` and its confidence button. Both handlers receive the topic. */
export function TopicRow({ topic, progress, onPress, onConfidencePress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const isCompactLayout = useIsCompactLayout();
  const confidence = describeConfidence(topic.confidence, t);

  const confidenceButton = (
    <Touchable
      label={t('topics.rating.button', { title: topic.title, confidence })}
      onPress={() => onConfidencePress(topic)}
      style={[styles.button, isCompactLayout && styles.stackedButton]}
    >
      <View style={styles.pill}>
        <ConfidenceLabel confidence={topic.confidence} />
      </View>
    </Touchable>
  );

  return (
    <>
      <ListRow
        title={topic.title}
        subtitle={describeTopicProgress(progress, { today, t, formatter })}
        controls={!isCompactLayout && confidenceButton}
        onPress={() => onPress(topic)}
      />
      {isCompactLayout && confidenceButton}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.card,
    paddingVertical: 6,
  },
  // Takes over the ListRow's bottom padding.
  stackedButton: { alignSelf: 'flex-start', marginTop: -SPACING.md, marginBottom: SPACING.xs },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
