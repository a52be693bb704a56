import { groupBy } from '../../../utils/collections';

function getSequence(event) {
  return Number(event.SEQUENCE?.value) || 0;
}

/** Only the day counts, because one export stamps its events seconds apart. */
function getModifiedDay(event) {
  return (event['LAST-MODIFIED'] ?? event.DTSTAMP)?.value.split('T')[0] ?? '';
}

function selectLatest(events, getVersion) {
  const latestVersion = events.map(getVersion).reduce((most, next) => (next > most ? next : most));
  return events.filter((event) => getVersion(event) === latestVersion);
}

/**
 * Leaves the latest revision of each event: by SEQUENCE, then by the day on which it was changed.
 * Events that tie all stay, because some programs give every event the same UID.
 */
export function dropEarlierRevisions(events) {
  const revisionGroups = groupBy(events, (event) =>
    event.UID?.value ? `${event.UID.value}\n${event['RECURRENCE-ID']?.value}` : event,
  );
  if (revisionGroups.size === events.length) return events;
  const latestEvents = new Set(
    [...revisionGroups.values()].flatMap((revisions) => {
      const eventsByTitle = groupBy(
        selectLatest(revisions, getSequence),
        (event) => event.SUMMARY?.value,
      );
      return [...eventsByTitle.values()].flatMap((titled) => selectLatest(titled, getModifiedDay));
    }),
  );
  return events.filter((event) => latestEvents.has(event));
}
