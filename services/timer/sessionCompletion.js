export { findLinkedSession } from '../progress/sessionCompletion';
