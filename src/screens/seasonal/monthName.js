import moment from 'moment';

/** "January" for a `month` of 1. */
export const getMonthName = month => moment.months(month - 1);
