import { getToday } from '@lindero/domain/calendar-dates';
import { useEffect, useState } from 'react';
import { useDevice } from './services.js';

const CHECK_INTERVAL_MS = 60_000;

/** Returns today's date in Mexico City, and follows it past midnight and after a suspension. */
export function useToday() {
  const device = useDevice();
  const [today, setToday] = useState(() => getToday(device.now()));

  useEffect(() => {
    const updateToday = () => setToday(getToday(device.now()));
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribe = device.appState.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device]);

  return today;
}
