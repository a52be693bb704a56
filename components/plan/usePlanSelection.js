import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useNow';
import { isValidDateString } from '../../utils/dates';

/**
 * Holds the Plan tab's view and the date that Week and Calendar show. A `date` link opens that day
 * in the Calendar, and leaves the stored view unchanged.
 */
export function usePlanSelection() {
  const today = useToday();
  const navigation = useNavigation();
  const { date: linkedDate } = useLocalSearchParams();
  const storedViewName = useAppStore((state) => state.appSettings.planView);
  const setPlanView = useAppStore((state) => state.setPlanView);
  const [isShowingLink, setIsShowingLink] = useState(false);
  // Null follows the clock, so that an app left open overnight shows the new day.
  const [selectedDate, setSelectedDate] = useState(null);
  const [handledLinkedDate, setHandledLinkedDate] = useState(undefined);

  function selectDate(date) {
    setSelectedDate(date === today ? null : date);
  }

  function selectView(viewName) {
    setIsShowingLink(false);
    setPlanView(viewName);
  }

  if (linkedDate !== handledLinkedDate) {
    setHandledLinkedDate(linkedDate);
    if (isValidDateString(linkedDate)) {
      setIsShowingLink(true);
      selectDate(linkedDate);
    }
  }

  // Clearing the parameter lets a second link to the same day take effect.
  useEffect(() => {
    if (linkedDate) navigation.setParams({ date: undefined });
  }, [linkedDate, navigation]);

  return {
    viewName: isShowingLink ? 'calendar' : storedViewName,
    selectView,
    selectedDate: selectedDate ?? today,
    onSelectDate: selectDate,
  };
}
