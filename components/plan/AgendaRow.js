import { SessionRow } from '../sessions/SessionRow';
import { CardSegment } from '../ui/Card';
import { BusyRow } from './BusyRow';
import { ExamMarkerRow } from './ExamMarkerRow';
import { FreeDayRow } from './FreeDayRow';

/** Draws one `item` of `buildAgendaItems`. */
export function AgendaRow({ item, onEditSession }) {
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'session' && <SessionRow session={item.record} onEdit={onEditSession} />}
      {item.type === 'exam' && <ExamMarkerRow exam={item.record} />}
      {item.type === 'busy' && <BusyRow exception={item.record} />}
      {item.type === 'freeDay' && (
        <FreeDayRow date={item.date} hasExam={item.hasExam} isDayOff={item.isDayOff} />
      )}
    </CardSegment>
  );
}
