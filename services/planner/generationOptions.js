import { toDateString } from '../../utils/dates';
import { findNewSeasonStart } from '../seasons/seasons';
import { listObsoleteSessions, listUnavailableSessions } from './retainedSessions';

/**
 * Returns what can be offered before generating from `storedInput`, and the plan `input` and
 * `removedSessionIds` that follow from the accepted `options`. Both are keyed alike:
 *
 * - `newSeason`: start a season on this date, which may be null.
 * - `obsolete`: remove these locked sessions, which follow their subject's last exam.
 * - `unavailable`: remove these other locked sessions, which lie on days off or in busy time.
 */
export function applyGenerationOptions(storedInput, options) {
  const obsolete = listObsoleteSessions(storedInput);
  const offers = {
    newSeason: findNewSeasonStart(storedInput, toDateString(storedInput.now)),
    obsolete,
    unavailable: listUnavailableSessions(storedInput).filter(
      (session) => !obsolete.includes(session),
    ),
  };
  const removedSessionIds = ['obsolete', 'unavailable']
    .flatMap((name) => (options[name] ? offers[name] : []))
    .map((session) => session.id);
  const seasonStart =
    (options.newSeason && offers.newSeason) || storedInput.planSettings.seasonStart;

  const input = {
    ...storedInput,
    sessions: storedInput.sessions.filter(({ id }) => !removedSessionIds.includes(id)),
    planSettings: { ...storedInput.planSettings, seasonStart },
  };
  return { input, offers, removedSessionIds };
}
