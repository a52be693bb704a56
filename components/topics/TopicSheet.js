import { FormProvider, useFormState } from 'react-hook-form';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { getSiblingTopics } from '../../services/topics/topicEditing';
import { validateTopicTitle } from '../../services/topics/validateTopics';
import { collapseWhitespace } from '../../utils/cleanText';
import { findById } from '../../utils/records';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { DeleteButton } from '../ui/DeleteButton';
import { Field } from '../ui/form/Field';
import { FormTextField } from '../ui/form/FormField';
import { FormSheet } from '../ui/form/FormSheet';
import { useValidatedForm } from '../ui/form/useValidatedForm';
import { MoveButtons } from '../ui/MoveButtons';
import { TopicExamField } from './TopicExamField';

function PositionField({ topic, siblings }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const moveTopic = useAppStore((state) => state.moveTopic);
  const index = siblings.indexOf(topic);
  const describePosition = (position) =>
    t('topics.editor.position', { position, total: siblings.length });

  function moveAndAnnounce(offset) {
    moveTopic(topic.id, offset);
    screenReader.announce(describePosition(index + offset + 1));
  }

  return (
    <Field label={describePosition(index + 1)}>
      <MoveButtons
        variant="secondary"
        index={index}
        count={siblings.length}
        onMove={moveAndAnnounce}
      />
    </Field>
  );
}

function TopicSheetContent({ sheet, subject }) {
  const { t } = useTranslation();
  const topics = useAppStore((state) => state.topics);
  const updateTopic = useAppStore((state) => state.updateTopic);
  const deleteTopic = useAppStore((state) => state.deleteTopic);
  const topic = findById(topics, sheet.payload.id);
  const form = useValidatedForm({
    defaultValues: { title: topic.title },
    validate: ({ title }) => ({
      title: validateTopicTitle({ ...topic, title: collapseWhitespace(title) }, { topics, t }),
    }),
  });
  const { isDirty } = useFormState({ control: form.control });

  const renameAndClose = form.handleSubmit(({ title }) => {
    if (isDirty) updateTopic(topic.id, { title: collapseWhitespace(title) });
    sheet.close();
  });

  return (
    <FormProvider {...form}>
      <FormSheet
        sheet={sheet}
        hasChanges={isDirty}
        title={t('topics.editor.title')}
        headerAction={
          <DeleteButton
            label={t('topics.editor.delete')}
            onPress={() => sheet.close(() => deleteTopic(topic.id))}
          />
        }
        footer={<Button label={t('common.done')} onPress={renameAndClose} />}
      >
        <FormTextField name="title" label={t('topics.editor.name')} />
        <TopicExamField
          label={t('topics.editor.exam')}
          subject={subject}
          value={topic.examId}
          onChange={(examId) => updateTopic(topic.id, { examId })}
        />
        <PositionField topic={topic} siblings={getSiblingTopics(topics, topic)} />
      </FormSheet>
    </FormProvider>
  );
}

/** Edits a topic of `subject`. Its exam and position change at once. Open `sheet` with the topic. */
export const TopicSheet = createSheetComponent(TopicSheetContent);
