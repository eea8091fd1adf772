import {
  CATEGORIES,
  CATEGORY_LABELS,
  RECURRENCE_LABELS,
  RECURRENCES,
} from '@hearthline/contracts/compliance/vocabulary';

export const RECURRENCE_OPTIONS = RECURRENCES.map((value) => ({
  value,
  label: RECURRENCE_LABELS[value],
}));
export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));
