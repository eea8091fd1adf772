import { getMinuteOfDay } from '@hearthline/contracts/calendar';
import { MAX_RETRY_COUNT, PASSING_SCORE } from '@hearthline/contracts/clinical/rules';
import type { Note } from '@hearthline/contracts/clinical/schemas';
import { formatRelativeDate, formatTime } from '@hearthline/contracts/format';
import type { StatusTagProps } from '../../components/shared/StatusTag';
import type { Hue } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';

export function getScoreHue(score: number): Hue {
  return score < PASSING_SCORE ? STATUS_HUES.medium : STATUS_HUES.valid;
}

export function getNoteTag({ status, score }: Note): StatusTagProps {
  if (status === 'failed') return { label: 'Failed', hue: STATUS_HUES.failed };
  if (status === 'reviewed') return { label: 'Reviewed', hue: STATUS_HUES.done };
  if (score === null) return { label: 'Pending', hue: STATUS_HUES.pending };
  return score < PASSING_SCORE
    ? { label: 'Needs review', hue: STATUS_HUES.medium }
    : { label: 'Scored', hue: STATUS_HUES.low };
}

export function describeRetries({ retryCount, nextAttemptAt }: Note): string {
  return nextAttemptAt
    ? `Retry ${retryCount + 1} of ${MAX_RETRY_COUNT} pending`
    : `Retried ${retryCount} times`;
}

/** A note that was imported without a time is stored at midnight, and shows its date alone. */
export function formatWrittenAt(writtenAt: string, today: string): string {
  const date = formatRelativeDate(writtenAt, today);
  return getMinuteOfDay(writtenAt) === 0 ? date : `${date}, ${formatTime(writtenAt)}`;
}
