import {
  addDays,
  DEFAULT_STYLE,
  DEFAULT_TRAVELLERS,
  parseAmount,
  preferenceRequestSchema,
  type PreferenceRequest,
} from '@trip-planner/rules';
import type { FormikErrors } from 'formik';
import type { LastPreferences } from '../../context';

const USUAL_DAYS = 7;
const USUAL_NOTICE_DAYS = 30;

/** The answers as they are typed. The end date is not held: it follows from the start and days. */
export interface PreferenceForm extends Omit<PreferenceRequest, 'days' | 'budgetPerPerson'> {
  days: string;
  budgetPerPerson: string;
}

export function initialForm(
  last: LastPreferences,
  currency: string,
  today: string,
): PreferenceForm {
  return {
    startDate:
      last.startDate && last.startDate >= today
        ? last.startDate
        : addDays(today, USUAL_NOTICE_DAYS),
    days: String(last.days ?? USUAL_DAYS),
    budgetPerPerson: last.budgetPerPerson?.toString() ?? '',
    currency: last.currency ?? currency,
    travellers: last.travellers ?? DEFAULT_TRAVELLERS,
    style: last.style ?? DEFAULT_STYLE,
    interests: last.interests ?? [],
  };
}

function withNumbers(form: PreferenceForm): Record<keyof PreferenceForm, unknown> {
  return { ...form, days: Number(form.days), budgetPerPerson: parseAmount(form.budgetPerPerson) };
}

export function formErrors(form: PreferenceForm): FormikErrors<PreferenceForm> {
  const issues = preferenceRequestSchema.safeParse(withNumbers(form)).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

export function toRequest(form: PreferenceForm): PreferenceRequest {
  return preferenceRequestSchema.parse(withNumbers(form));
}

/** Null while the number of days cannot be read. */
export function endDateOf({ startDate, days }: PreferenceForm): string | null {
  const count = preferenceRequestSchema.shape.days.safeParse(Number(days)).data;
  return count ? addDays(startDate, count - 1) : null;
}
