import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useSessionTopics } from '../../hooks/useSessionTopics';
import { useTranslation } from '../../hooks/useTranslation';
import { MANUAL_SESSION_MINUTES_RANGE } from '../../services/limits';
import { findTargetExam } from '../../services/sessions/sessionQueries';
import { getSessionRange } from '../../services/sessions/sessionStatus';
import { toEndTimeString } from '../../utils/times';
import { LatestNote } from '../topics/LatestNote';
import { NoteField } from '../topics/NoteField';
import { TopicPickerField } from '../topics/TopicPickerField';
import { AppText } from '../ui/AppText';
import { Columns } from '../ui/Columns';
import { DateField } from '../ui/form/DateField';
import { Field } from '../ui/form/Field';
import { Stepper } from '../ui/form/Stepper';
import { SubjectField } from '../ui/form/SubjectField';
import { TimeField } from '../ui/form/TimeField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { LockNotice } from './LockNotice';

const STATUSES = ['planned', 'done', 'skipped'];
const LENGTH_STEP_MINUTES = 5;
const LENGTH_PRESETS = [45, 90, 180, 360];

/** The session editor's controls. `noteText` is the note as typed; `onChange` gets changed fields. */
export function SessionFields({ session, noteText, onChange }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const exams = useAppStore((state) => state.exams);
  const { latestNote } = useSessionTopics(session);
  const targetExam = findTargetExam(session, exams);
  const endTime = toEndTimeString(getSessionRange(session).endMinute);

  function selectSubject(subjectId) {
    if (subjectId !== session.subjectId) onChange({ subjectId });
  }

  return (
    <>
      <SegmentedControl
        label={t('sessionEditor.status')}
        options={STATUSES.map((value) => ({ value, label: t(`plan.status.${value}`) }))}
        value={session.status}
        onChange={(status) => onChange({ status })}
      />
      <Field>
        <SubjectField value={session.subjectId} onChange={selectSubject} />
        <AppText variant="caption" color="textSecondary">
          {targetExam
            ? t('sessionEditor.reason', {
                title: targetExam.title,
                date: formatDate(targetExam.date),
              })
            : t('sessionEditor.noReason')}
        </AppText>
      </Field>
      <Columns>
        <DateField
          label={t('sessionEditor.date')}
          value={session.date}
          onChange={(date) => onChange({ date })}
        />
        <TimeField
          label={t('sessionEditor.startTime')}
          value={session.startTime}
          onChange={(startTime) => onChange({ startTime })}
        />
      </Columns>
      <Stepper
        label={t('sessionEditor.length')}
        hint={t('sessionEditor.endsAt', { time: formatTime(endTime) })}
        value={session.minutes}
        range={MANUAL_SESSION_MINUTES_RANGE}
        presets={LENGTH_PRESETS}
        step={LENGTH_STEP_MINUTES}
        onChange={(minutes) => onChange({ minutes })}
      />
      <TopicPickerField session={session} onChange={(topicIds) => onChange({ topicIds })} />
      <LatestNote note={latestNote} />
      <NoteField value={noteText} onChange={(note) => onChange({ note })} />
      <LockNotice session={session} onChange={(locked) => onChange({ locked })} />
    </>
  );
}
