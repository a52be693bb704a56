import { SubjectEditor } from '../../../components/subjects/editor/SubjectEditor';
import { SubjectRoute } from '../../../components/subjects/SubjectRoute';

export default function EditSubjectScreen() {
  return <SubjectRoute component={SubjectEditor} />;
}
