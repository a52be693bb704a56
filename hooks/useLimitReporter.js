import { useAppStore } from './useAppStore';
import { useEarlierSeasonsAction } from './useEarlierSeasons';

/** Returns `reportLimit(message)`, which shows `message` and offers to delete earlier seasons. */
export function useLimitReporter() {
  const showErrorToast = useAppStore((state) => state.showErrorToast);
  const action = useEarlierSeasonsAction();
  return (message) => showErrorToast(message, action);
}
