import type { Calendar } from '@/services/Calendar';

/** A browser has no event editor, so this shows what the editor would receive. */
export const previewCalendar: Calendar = {
  addEvent(event) {
    alert(JSON.stringify(event, null, 2));
    return Promise.resolve();
  },
};
