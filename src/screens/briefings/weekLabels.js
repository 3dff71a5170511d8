import moment from 'moment';

import { formatDateRange } from '../../format';
import { i18n } from '../../i18n';

/** "Week 53" */
export const formatWeekTitle = ({ isoWeek }) =>
  i18n.t('briefings:week', { isoWeek });

/** "28 Dec 2026 – 3 Jan 2027" */
export const formatWeekDates = ({ weekStart }) =>
  formatDateRange(
    weekStart,
    moment.utc(weekStart).endOf('isoWeek').format(moment.HTML5_FMT.DATE),
  );
