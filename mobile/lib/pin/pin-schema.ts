import { createDigitCodeSchema, passwordConfirmationSchema } from '@sunbula/core';

export const PIN_LENGTH = 4;

const pinSchema = createDigitCodeSchema(PIN_LENGTH);

export const pinFormSchema = passwordConfirmationSchema
  .extend({ pin: pinSchema, repeatedPin: pinSchema })
  .refine(({ pin, repeatedPin }) => pin === repeatedPin, { path: ['repeatedPin'], error: 'must equal pin' });
