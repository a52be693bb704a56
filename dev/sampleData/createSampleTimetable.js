import { listSampleExams } from './sampleExams';

function toEventLines({ title, date, startTime, durationMin, location, externalRef }) {
  return [
    'BEGIN:VEVENT',
    `UID:${externalRef}`,
    `SUMMARY:${title}`,
    `DTSTART:${date.replaceAll('-', '')}T${startTime.replace(':', '')}00`,
    `DURATION:PT${durationMin}M`,
    `LOCATION:${location}`,
    'END:VEVENT',
  ];
}

/** Returns the text of an iCalendar file with one event for each of `exams`. */
export function toCalendarText(exams) {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Runup//Sample timetable//EN',
    ...exams.flatMap(toEventLines),
    'END:VCALENDAR',
  ].join('\r\n');
}

export function createSampleTimetable(now) {
  return toCalendarText(listSampleExams(now));
}
