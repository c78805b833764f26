import { TIME_ZONE } from '@lindero/domain/calendar-dates';
import { purgeExpiredCredentials } from './session-service.js';

export const AUTH_JOBS = [
  {
    name: 'purge-expired-credentials',
    schedule: { cron: '30 3 * * *', timeZone: TIME_ZONE },
    handleJob: purgeExpiredCredentials,
  },
];
