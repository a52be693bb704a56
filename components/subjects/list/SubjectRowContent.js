import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { MIN_TOUCH_TARGET, SPACING } from '../../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { AVATAR_SIZE, SubjectAvatar } from '../../ui/SubjectAvatar';
import { Touchable } from '../../ui/Touchable';
import { openSubjectEditor } from '../subjectRoutes';

/** Takes a subject's fields one by one, so that a change of `sortIndex` does not re-render it. */
export const SubjectRowContent = memo(function SubjectRowContent({
  subjectId,
  name,
  colour,
  priority,
  examSummary,
  onPriorityPress,
}) {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const priorityName = t(`subjects.priority.names.${priority}`);

  const priorityButton = (
    <Touchable
      label={t('subjects.priority.button', { name, priority: priorityName })}
      onPress={() => onPriorityPress(subjectId)}
      style={styles.priority}
    >
      <Badge label={priorityName} tone={priority === 'high' ? 'accent' : 'neutral'} />
    </Touchable>
  );

  return (
    <View style={styles.content}>
      <ListRow
        title={name}
        subtitle={examSummary}
        leading={<SubjectAvatar subject={{ name, colour }} />}
        controls={!isCompactLayout && priorityButton}
        onPress={() => openSubjectEditor(subjectId)}
      />
      {isCompactLayout && <View style={styles.stackedPriority}>{priorityButton}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1 },
  priority: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
  // Starts the badge beneath the text, and takes over the ListRow's bottom padding.
  stackedPriority: {
    alignSelf: 'flex-start',
    marginLeft: SPACING.card + AVATAR_SIZE + SPACING.xs,
    marginTop: -SPACING.gutter,
  },
});
