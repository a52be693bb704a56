import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useTopicLookup } from '../../../hooks/useSessionTopics';
import { useSubjectExams } from '../../../hooks/useSubjectExams';
import { useTranslation } from '../../../hooks/useTranslation';
import { buildTopicListItems } from '../../../services/topics/buildTopicListItems';
import { getSubjectTopics } from '../../../services/topics/topicQueries';
import { SPACING } from '../../../theme/tokens';
import { toWallClock } from '../../../utils/times';
import { TopicRow } from '../../topics/TopicRow';
import { CardSegment } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { VirtualList } from '../../ui/VirtualList';
import { SubjectSummaryCard } from './SubjectSummaryCard';
import { TopicsHeader } from './TopicsHeader';

/** The scrolling content of the subject page. Both handlers receive a topic. */
export function SubjectPageList({ subject, onTopicPress, onConfidencePress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const wallClock = toWallClock(useNow());
  const lookup = useTopicLookup();
  const topics = useAppStore((state) => state.topics);
  const subjectExams = useSubjectExams(subject.id);
  const subjectTopics = getSubjectTopics(topics, subject.id);

  function renderItem({ item, index }) {
    if (item.type === 'heading') {
      return (
        <SectionLabel
          title={item.title}
          style={[styles.heading, index > 0 && styles.laterHeading]}
        />
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <TopicRow
          topic={item.topic}
          progress={lookup.getTopicProgress(item.topic)}
          onPress={onTopicPress}
          onConfidencePress={onConfidencePress}
        />
      </CardSegment>
    );
  }

  return (
    <VirtualList
      data={buildTopicListItems({ subject, subjectTopics, subjectExams, wallClock, t, formatter })}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          <SubjectSummaryCard subject={subject} />
          <TopicsHeader subjectId={subject.id} topics={subjectTopics} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.lg },
  heading: { paddingBottom: 10 },
  laterHeading: { paddingTop: SPACING.lg },
});
