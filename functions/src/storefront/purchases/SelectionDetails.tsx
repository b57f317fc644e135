/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime, formatSeoulTimeRange, formatSeoulWeekday } from '@/domain/dates';
import type { Selection, SlotTime } from '@/domain/order';

import { AnswerList } from './briefs/AnswerList';
import { Icon } from '../components/Icon';
import { useStorefront } from '../StorefrontEnv';

interface SelectionDetailsProps {
  selection: Selection & { previousSlotTime?: SlotTime | null };
  /** Where the buyer can change the selection. Absent once it is paid for. */
  changeUrl?: string;
  /** Lets a date omit the current year. */
  now?: Date;
}

/** The slot of a booking or the brief of a commission, and nothing for any other type. */
export function SelectionDetails({ selection, changeUrl, now }: SelectionDetailsProps) {
  const { text, language } = useStorefront();
  const { slotTime, previousSlotTime, answers } = selection;
  if (slotTime) {
    return (
      <section class="card row">
        <span class="tile">
          <Icon name="calendar-outline" />
        </span>
        <div class="grow">
          <p class="strong">{formatSeoulWeekday(slotTime.startsAt, language, now)}</p>
          <p class="detail">
            {formatSeoulTimeRange(slotTime.startsAt, slotTime.minutes)} ·{' '}
            <span class="nowrap">{text.slots.timeZone}</span>
          </p>
          {previousSlotTime && (
            <p class="detail moved">
              {text.movedFrom(formatSeoulDateTime(previousSlotTime.startsAt, language))}
            </p>
          )}
        </div>
        {changeUrl && (
          <a class="text-button" href={changeUrl} aria-label={text.checkout.changeSlot}>
            {text.checkout.change}
          </a>
        )}
      </section>
    );
  }
  if (answers.length === 0) return null;
  return (
    <section class="card group">
      <div class="row">
        <h2 class="grow">{text.brief.title}</h2>
        {changeUrl && (
          <a class="text-button inset" href={changeUrl} aria-label={text.checkout.editBrief}>
            {text.checkout.edit}
          </a>
        )}
      </div>
      <AnswerList answers={answers} />
    </section>
  );
}
