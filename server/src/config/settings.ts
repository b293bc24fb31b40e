import { commonSettingsSchema, INVALID_URL_MESSAGE } from '@sunbula/runtime';
import { z } from 'zod';

export const settingsSchema = commonSettingsSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number('must be a number').int().min(2).default(10),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  SMTP_URL: z
    .string('must be set, for example to smtps://user:password@mail.example.org')
    .regex(/^smtps?:\/\//, { error: 'must start with smtp:// or smtps://', abort: true })
    .refine((url) => URL.canParse(url), INVALID_URL_MESSAGE),
  MAIL_FROM: z
    .string('must be set, for example to "Sunbula <no-reply@example.org>"')
    .includes('@', 'must contain an email address'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.trim().split(/[\s,]+/))
    .pipe(
      z.array(
        z.union(
          [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be an IP address, a CIDR range or "loopback"',
        ),
      ),
    )
    .default(['loopback']),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
