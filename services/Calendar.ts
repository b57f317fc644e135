export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  notes: string;
}

export interface Calendar {
  /** Opens the system's event editor, in which the user saves or discards the event. */
  addEvent(event: CalendarEvent): Promise<void>;
}
