// Only the legacy module opens the editor without first reading a calendar.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from '../Calendar';

/** From this version the editor runs in a process of its own, and needs no permission. */
const OUT_OF_PROCESS_IOS_VERSION = 17;

export const deviceCalendar: Calendar = {
  async addEvent(event) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version) < OUT_OF_PROCESS_IOS_VERSION) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync(event);
  },
};
