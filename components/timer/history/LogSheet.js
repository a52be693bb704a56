import { FormProvider, useFormState, useWatch } from 'react-hook-form';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { toLog, toLogFormValues, validateLogForm } from '../../../services/history/logForm';
import { Button } from '../../ui/Button';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormSheet } from '../../ui/form/FormSheet';
import { useValidatedForm } from '../../ui/form/useValidatedForm';
import { LogFields } from './LogFields';
import { LinkedSessionNotice, OverlapNotice } from './LogNotices';

function LogSheetContent({ sheet }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const saveLog = useAppStore((state) => state.saveLog);
  const deleteLog = useAppStore((state) => state.deleteLog);

  const log = sheet.payload;
  const logContext = { log, sessions, logs, now };
  const form = useValidatedForm({
    defaultValues: toLogFormValues({ log, subjects, exams, now }),
    validate: (values) => validateLogForm(values, { ...logContext, now: new Date(), t, formatter }),
  });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const draftLog = toLog(useWatch({ control }), logContext);

  // `sheet.close` runs its callback once, so a double tap adds one log.
  const submitForm = handleSubmit((values) =>
    sheet.close(() => saveLog(toLog(values, logContext))),
  );

  return (
    <FormProvider {...form}>
      <FormSheet
        sheet={sheet}
        title={t(log ? 'history.form.editTitle' : 'history.add')}
        hasChanges={isDirty}
        headerAction={
          log && (
            <DeleteButton
              label={t('history.form.delete')}
              onPress={() => sheet.close(() => deleteLog(log))}
            />
          )
        }
        footer={
          <>
            <OverlapNotice log={draftLog} />
            <Button label={t('history.form.save')} onPress={submitForm} />
          </>
        }
      >
        <LogFields />
        <LinkedSessionNotice log={draftLog} />
      </FormSheet>
    </FormProvider>
  );
}

/** Adds a log, or corrects or deletes the one that `sheet` was opened with. */
export const LogSheet = createSheetComponent(LogSheetContent);
