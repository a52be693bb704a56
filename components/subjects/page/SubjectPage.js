import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { ConfidenceSheet } from '../../topics/ConfidenceSheet';
import { TopicSheet } from '../../topics/TopicSheet';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/ScreenHeader';
import { TextButton } from '../../ui/TextButton';
import { openSubjectEditor } from '../subjectRoutes';
import { StudyNowButton } from './StudyNowButton';
import { SubjectPageList } from './SubjectPageList';

/** A subject's next exam, hours and topics. The sheets live here because the list recycles rows. */
export function SubjectPage({ subject }) {
  const { t } = useTranslation();
  const topicSheet = useSheet();
  const confidenceSheet = useSheet();

  const header = (
    <StackHeader title={subject.name}>
      <TextButton
        icon={icons.pencil}
        label={t('subjectPage.edit')}
        accessibilityLabel={t('subjectPage.editLabel')}
        onPress={() => openSubjectEditor(subject.id)}
      />
    </StackHeader>
  );

  return (
    <Screen
      hasFooterBar
      isScrollable={false}
      header={header}
      footer={<StudyNowButton subject={subject} />}
    >
      <SubjectPageList
        subject={subject}
        onTopicPress={topicSheet.open}
        onConfidencePress={confidenceSheet.open}
      />
      <TopicSheet sheet={topicSheet} subject={subject} />
      <ConfidenceSheet sheet={confidenceSheet} />
    </Screen>
  );
}
