export { NotFoundScreen as default } from '../components/recovery/NotFoundScreen';
