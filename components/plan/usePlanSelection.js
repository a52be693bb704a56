import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useToday } from '../../hooks/useNow';
import { isValidDateString } from '../../utils/dates';

/** Holds the Plan tab's view, chosen day and visible month. A `date` link opens that day. */
export function usePlanSelection() {
  const today = useToday();
  const navigation = useNavigation();
  const { date: linkedDate } = useLocalSearchParams();
  const [viewName, setViewName] = useState('list');
  // Null follows the clock, so that an app left open overnight shows the new day.
  const [selectedDate, setSelectedDate] = useState(null);
  const [visibleDate, setVisibleDate] = useState(null);
  const [handledLinkedDate, setHandledLinkedDate] = useState(undefined);

  function selectDate(date) {
    const storedDate = date === today ? null : date;
    setSelectedDate(storedDate);
    setVisibleDate(storedDate);
  }

  if (linkedDate !== handledLinkedDate) {
    setHandledLinkedDate(linkedDate);
    if (isValidDateString(linkedDate)) {
      setViewName('calendar');
      selectDate(linkedDate);
    }
  }

  // Clearing the parameter lets a second link to the same day take effect.
  useEffect(() => {
    if (linkedDate) navigation.setParams({ date: undefined });
  }, [linkedDate, navigation]);

  return {
    viewName,
    setViewName,
    selectedDate: selectedDate ?? today,
    visibleDate: visibleDate ?? today,
    onSelectDate: selectDate,
    onVisibleDateChange: setVisibleDate,
  };
}
