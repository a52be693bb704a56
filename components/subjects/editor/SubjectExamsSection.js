import { useSubjectExams } from '../../../hooks/useSubjectExams';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { CardList } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';
import { ExamRow } from '../exams/ExamRow';

export function SubjectExamsSection({ subjectId, onAddExam }) {
  const { t } = useTranslation();
  const subjectExams = useSubjectExams(subjectId);

  return (
    <>
      <SectionHeader title={t('exams.title')}>
        <TextButton icon={icons.plus} label={t('exams.add')} onPress={onAddExam} />
      </SectionHeader>
      {subjectExams.length === 0 ? (
        <Notice tone="neutral" message={t('subjects.editor.noExams')} />
      ) : (
        <CardList>
          {subjectExams.map((exam) => (
            <ExamRow key={exam.id} exam={exam} />
          ))}
        </CardList>
      )}
    </>
  );
}
