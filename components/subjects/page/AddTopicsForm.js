import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { useAppStore } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useEarlierSeasonsAction } from '../../../hooks/useEarlierSeasons';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { MAX_TOPIC_COUNT } from '../../../services/limits';
import { checkTopicList } from '../../../services/topics/validateTopics';
import { TopicExamField } from '../../topics/TopicExamField';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { FormField, FormTextField } from '../../ui/form/FormField';
import { FormScreen } from '../../ui/form/FormScreen';
import { useValidatedForm } from '../../ui/form/useValidatedForm';
import { Notice } from '../../ui/Notice';
import { StackHeader } from '../../ui/ScreenHeader';
import { SubjectCaption } from '../exams/SubjectCaption';

/** Adds a typed or pasted list of topics to `subject`. */
export function AddTopicsForm({ subject }) {
  const { t } = useTranslation();
  const addTopics = useAppStore((state) => state.addTopics);
  const earlierSeasonsAction = useEarlierSeasonsAction();
  // Kept from the save on, so that the added topics are no repeats while the screen closes.
  const [topicsBeforeSave, setTopicsBeforeSave] = useState(null);
  const topics = useAppStore((state) => topicsBeforeSave ?? state.topics);
  const checkText = (text) => checkTopicList(text, { topics, subjectId: subject.id, t });
  const form = useValidatedForm({
    defaultValues: { text: '', examId: null },
    validate: ({ text }) => ({ text: checkText(text).error }),
  });
  const { titles, repeatMessage } = checkText(useWatch({ control: form.control, name: 'text' }));
  const { discardSheet, commitAndLeave } = useDiscardGuard(titles.length > 0);
  useAnnouncement(repeatMessage);

  const addAndLeave = form.handleSubmit(({ examId }) => {
    setTopicsBeforeSave(topics);
    commitAndLeave(() => addTopics({ subjectId: subject.id, examId, titles }));
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<StackHeader title={t('topics.add.title')} />}
        footer={
          <Button label={t('topics.add.action', { count: titles.length })} onPress={addAndLeave} />
        }
      >
        <SubjectCaption colour={subject.colour} text={subject.name} />
        <AppText color="textSecondary">{t('topics.add.instructions')}</AppText>
        <FormTextField
          multiline
          autoFocus
          isLabelHidden
          name="text"
          label={t('topics.title')}
          placeholder={t('topics.add.placeholder')}
        />
        <FormField
          name="examId"
          render={({ value, onChange }) => (
            <TopicExamField
              label={t('topics.add.exam')}
              subject={subject}
              value={value}
              onChange={onChange}
            />
          )}
        />
        {repeatMessage && <Notice message={repeatMessage} />}
        {topics.length + titles.length > MAX_TOPIC_COUNT && earlierSeasonsAction && (
          <Button variant="secondary" {...earlierSeasonsAction} />
        )}
      </FormScreen>
      <DiscardSheet sheet={discardSheet} />
    </FormProvider>
  );
}
