import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useTopicLookup } from '../../../hooks/useSessionTopics';
import { useTranslation } from '../../../hooks/useTranslation';
import { countByConfidence } from '../../../services/topics/confidence';
import { countStudiedTopics } from '../../../services/topics/topicLookup';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { ConfidenceBar } from '../../topics/ConfidenceBar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';
import { openAddTopics } from '../subjectRoutes';

/** Summarises a subject's `topics`, or invites adding the first ones. */
export function TopicsHeader({ subjectId, topics }) {
  const { t } = useTranslation();
  const lookup = useTopicLookup();
  const isCompactLayout = useIsCompactLayout();
  const addTopics = () => openAddTopics(subjectId);

  if (topics.length === 0) {
    return (
      <View>
        <EmptyState
          // On a small screen the illustration would push the button out of view.
          icon={isCompactLayout ? null : icons.listChecks}
          title={t('subjectPage.emptyTitle')}
          message={t('subjectPage.emptyMessage')}
        />
        <Button
          variant="secondary"
          icon={icons.plus}
          label={t('topics.add.title')}
          onPress={addTopics}
        />
      </View>
    );
  }

  const studiedCount = countStudiedTopics(topics, lookup);
  // Beneath the studied count, a bar with no ratings would read as no progress.
  const hasRatings = topics.some((topic) => topic.confidence !== null);

  return (
    <View style={styles.header}>
      <SectionHeader
        title={t('topics.title')}
        detail={t('subjectPage.studiedCount', { studiedCount, total: topics.length })}
      >
        <TextButton
          icon={icons.plus}
          label={t('subjectPage.add')}
          accessibilityLabel={t('topics.add.title')}
          onPress={addTopics}
        />
      </SectionHeader>
      {hasRatings && (
        <View
          accessible
          role="img"
          aria-label={t('topics.summary.counts', countByConfidence(topics))}
        >
          <ConfidenceBar topics={topics} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
