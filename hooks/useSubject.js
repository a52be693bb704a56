import { findById } from '../utils/records';
import { useAppStore } from './useAppStore';

/** Returns the subject with `subjectId`, or undefined once it has been deleted. */
export function useSubject(subjectId) {
  return useAppStore((state) => findById(state.subjects, subjectId));
}
