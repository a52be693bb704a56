import { useAppStore } from '../../hooks/useAppStore';
import { useSessionTopics } from '../../hooks/useSessionTopics';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { getSubjectTopics } from '../../services/topics/topicQueries';
import { describeTopics } from '../../services/topics/topicText';
import * as icons from '../../theme/icons';
import { PickerField } from '../ui/form/PickerField';
import { TopicPickerSheet } from './TopicPickerSheet';

/**
 * Picks the topics of the draft `session`. `onChange` receives their ids, or null for automatic
 * assignment. Renders nothing for a subject without topics.
 */
export function TopicPickerField({ session, onChange }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const allTopics = useAppStore((state) => state.topics);
  const { topics: shownTopics, reason } = useSessionTopics(session);
  const topics = getSubjectTopics(allTopics, session.subjectId);
  if (topics.length === 0) return null;

  const pickedTopics = topics.filter((topic) => session.topicIds?.includes(topic.id));
  const assignedTitles = reason === 'stored' ? null : describeTopics(shownTopics, t);
  const emptyKey = session.status === 'planned' ? 'topics.picker.automatic' : 'topics.picker.none';

  return (
    <>
      <PickerField
        label={t('topics.title')}
        valueText={describeTopics(pickedTopics, t)}
        placeholder={
          assignedTitles ? t('topics.picker.assigned', { titles: assignedTitles }) : t(emptyKey)
        }
        icon={icons.chevronDown}
        onPress={sheet.open}
        onClear={() => onChange(null)}
      />
      <TopicPickerSheet
        sheet={sheet}
        topics={topics}
        pickedIds={pickedTopics.map((topic) => topic.id)}
        onChange={(topicIds) => onChange(topicIds.length > 0 ? topicIds : null)}
      />
    </>
  );
}
