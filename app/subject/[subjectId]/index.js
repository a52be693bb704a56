export { SubjectEditor as default } from '../../../components/subjects/editor/SubjectEditor';
