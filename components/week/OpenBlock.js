import { useRef } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { describeRange } from '../../services/availability/availabilityText';
import * as icons from '../../theme/icons';
import { getRangeMinutes } from '../../utils/timeRanges';
import { Icon } from '../ui/Icon';
import { Block } from './Block';
import { getTappedRange } from './timetableGeometry';

const MIN_ICON_MINUTES = 30;

/** Free time with no session. It calls `onAddSession(date, range)` from the tapped half-hour. */
export function OpenBlock({ date, range, onAddSession }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  // An activation by a screen reader or a keyboard has no location.
  const touchFractionRef = useRef(0);
  const heightRef = useRef(Infinity);
  const hasIcon = date >= today && getRangeMinutes(range) >= MIN_ICON_MINUTES;

  function storeHeight(event) {
    heightRef.current = event.nativeEvent.layout.height;
  }

  function storeTouchFraction(event) {
    touchFractionRef.current = (event.nativeEvent.locationY ?? 0) / heightRef.current;
  }

  return (
    <Block
      label={t('week.addSession', {
        date: formatter.formatDate(date),
        timeRange: describeRange(range, formatter),
      })}
      onLayout={storeHeight}
      onPressIn={storeTouchFraction}
      onPress={() => onAddSession(date, getTappedRange(range, touchFractionRef.current))}
    >
      {hasIcon && <Icon icon={icons.plus} color="borderStrong" size={14} />}
    </Block>
  );
}
