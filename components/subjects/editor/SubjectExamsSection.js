import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { sortByStart } from '../../../utils/records';
import { CardList } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';
import { ExamRow } from '../exams/ExamRow';
import { NEW_SUBJECT_PARAM, openExamEditor } from '../subjectRoutes';
import { useLimitCheck } from '../useLimitCheck';
import { useSubjectExams } from './useSubjectExams';

export function SubjectExamsSection() {
  const { t } = useTranslation();
  const [subjectId, isNew] = useWatch({ name: ['id', 'isNew'] });
  const { subjectExams, otherExams } = useSubjectExams();
  const checkLimits = useLimitCheck();
  const subjectParam = isNew ? NEW_SUBJECT_PARAM : subjectId;

  function addExam() {
    const examCount = subjectExams.length + otherExams.length + 1;
    if (checkLimits({ examCount })) openExamEditor(subjectParam);
  }

  return (
    <>
      <SectionHeader title={t('exams.title')}>
        <TextButton icon={Plus} label={t('exams.add')} onPress={addExam} />
      </SectionHeader>
      {subjectExams.length === 0 ? (
        <Notice tone="neutral" message={t('subjects.editor.noExams')} />
      ) : (
        <CardList>
          {sortByStart(subjectExams).map((exam) => (
            <ExamRow
              key={exam.id}
              exam={exam}
              onPress={() => openExamEditor(subjectParam, exam.id)}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
