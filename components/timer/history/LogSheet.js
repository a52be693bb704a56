import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { findSessionForValues, toLog, toLogFormValues } from '../../../services/timer/logForm';
import { Button } from '../../ui/Button';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormSheet } from '../../ui/form/FormSheet';
import { Notice } from '../../ui/Notice';
import { LogFields } from './LogFields';

/** Adds a log, or corrects or deletes the one that `sheet` was opened with. */
export function LogSheet({ sheet }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useNow();
  const defaultSubject = useAppStore((state) => state.subjects[0]);
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const saveLog = useAppStore((state) => state.saveLog);
  const deleteLog = useAppStore((state) => state.deleteLog);

  const log = sheet.payload;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: toLogFormValues({ log, defaultSubject, now }),
  });
  const session = findSessionForValues(useWatch({ control }), { log, sessions, logs });

  // `sheet.close` runs its callback once, so a double tap adds one log.
  const submitForm = handleSubmit((values) =>
    sheet.close(() => saveLog(toLog(values, { log, session }))),
  );

  return (
    <FormSheet
      sheet={sheet}
      title={t(log ? 'history.form.editTitle' : 'history.add')}
      hasChanges={formState.isDirty}
      headerAction={
        log && (
          <DeleteButton
            label={t('history.form.delete')}
            onPress={() => sheet.close(() => deleteLog(log))}
          />
        )
      }
      footer={<Button label={t('history.form.save')} onPress={submitForm} />}
    >
      <LogFields control={control} />
      {session && (
        <Notice
          message={t('history.form.linkedSession', { time: formatTime(session.startTime) })}
        />
      )}
    </FormSheet>
  );
}
