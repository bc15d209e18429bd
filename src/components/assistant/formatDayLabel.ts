import { formatRelativeDay } from '@/utils/formatDate';

/** The relative day as a label of its own, so with a capital letter. */
export function formatDayLabel(timestamp: string): string {
  const day = formatRelativeDay(timestamp);
  return day.charAt(0).toUpperCase() + day.slice(1);
}
