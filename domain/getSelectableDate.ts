const MS_PER_MINUTE = 60_000;

/** Drops the seconds of `date`, which no picker shows. The result is never before `minimumDate`. */
export function getSelectableDate(date: Date, minimumDate?: Date): Date {
  const minutes = Math.floor(date.getTime() / MS_PER_MINUTE);
  const minimumMinutes = minimumDate ? Math.ceil(minimumDate.getTime() / MS_PER_MINUTE) : minutes;
  return new Date(Math.max(minutes, minimumMinutes) * MS_PER_MINUTE);
}
