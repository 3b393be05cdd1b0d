import { z } from 'zod';

export const CHECK_INTERVALS_HOURS = [6, 12, 24] as const;

/** A missing or unreadable value takes its default. */
export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean().catch(false),
  /** Delivery also needs the system's permission. */
  areNotificationsEnabled: z.boolean().catch(true),
  hasRequestedPermission: z.boolean().catch(false),
  checkIntervalHours: z.literal(CHECK_INTERVALS_HOURS).catch(12),
});

export type Settings = z.infer<typeof settingsSchema>;
