import { AddTopicsForm } from '../../../components/subjects/page/AddTopicsForm';
import { SubjectRoute } from '../../../components/subjects/SubjectRoute';

export default function AddTopicsScreen() {
  return <SubjectRoute component={AddTopicsForm} />;
}
