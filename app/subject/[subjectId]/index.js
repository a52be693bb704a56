import { SubjectPage } from '../../../components/subjects/page/SubjectPage';
import { SubjectRoute } from '../../../components/subjects/SubjectRoute';

export default function SubjectScreen() {
  return <SubjectRoute component={SubjectPage} />;
}
