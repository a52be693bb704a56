import { useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';

import { AppStack } from '../../../components/navigation/AppStack';
import { NotFoundScreen } from '../../../components/recovery/NotFoundScreen';
import { useSubjectForm } from '../../../components/subjects/editor/useSubjectForm';

// Keeps the subject beneath an exam opened by a link, so that a new subject can still be saved.
export const unstable_settings = { anchor: 'index' };

// The form lives above both screens, so a draft survives a visit to the exam editor.
function SubjectFormStack({ subjectId }) {
  const form = useSubjectForm(subjectId);

  if (!form) return <NotFoundScreen />;

  return (
    <FormProvider {...form}>
      <AppStack />
    </FormProvider>
  );
}

export default function SubjectLayout() {
  const { subjectId } = useLocalSearchParams();

  return <SubjectFormStack key={subjectId} subjectId={subjectId} />;
}
