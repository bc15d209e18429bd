import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import i18next, { t } from 'i18next';

const MAX_RELATIVE_DAYS = 6;

/** `10 January 2027`. */
export function formatDate(timestamp: string | Date): string {
  return dayjs(timestamp).locale(i18next.language).format('D MMMM YYYY');
}

/** `today`, `yesterday`, `3 days ago`, `4 Jan`, or `4 Jan 2026`. */
export function formatRelativeDay(timestamp: string): string {
  const date = dayjs(timestamp).locale(i18next.language);
  const dayCount = dayjs().startOf('day').diff(date.startOf('day'), 'day');
  if (dayCount <= 0) return t('common.today');
  if (dayCount === 1) return t('common.yesterday');
  if (dayCount <= MAX_RELATIVE_DAYS) return t('common.daysAgo', { dayCount });
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}
