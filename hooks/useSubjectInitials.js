import { getSubjectInitials } from '../services/subjects/getSubjectInitials';
import { useAppStore } from './useAppStore';

/** Returns initials for `subject` that no other stored subject has. */
export function useSubjectInitials(subject) {
  return useAppStore((state) => getSubjectInitials(subject.name, state.subjects));
}
