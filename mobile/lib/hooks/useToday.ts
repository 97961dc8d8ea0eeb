import { dayInZone, type Day } from '@family-office/core/calendar/days';
import { useCallback, useEffect, useState } from 'react';
import { useMe } from './useMe';
import { useOnReturn } from './useOnReturn';

const CHECK_EVERY_MS = 60_000;

/** Today in the user's time zone, moving on at midnight. */
export function useToday(): Day {
  const { timezone } = useMe();
  const [today, setToday] = useState(() => dayInZone(new Date(), timezone));
  const check = useCallback(() => setToday(dayInZone(new Date(), timezone)), [timezone]);

  useOnReturn(check);
  useEffect(() => {
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [check]);
  return today;
}
