import {z} from 'zod';
import {Plan} from './session';

/** Body and reply of `POST /local/clock`. */
export const ClockSetting = z.object({
  now: z.union([z.iso.datetime({offset: true}), z.iso.date()], {
    error: 'expected an ISO time with a zone, such as 2026-03-01T18:00:00Z',
  }),
});
export type ClockSetting = z.infer<typeof ClockSetting>;

/** Body of `POST /local/plan`. The reply is the User. */
export const PlanSetting = z.object({plan: Plan});
export type PlanSetting = z.infer<typeof PlanSetting>;
