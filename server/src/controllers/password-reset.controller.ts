import { addMinutes } from 'date-fns/addMinutes';
import type { PublicContext } from '../context';
import { ApiError } from '../lib/api-error';
import { createResetCode, hashSecret, verifySecret } from '../lib/credentials';
import { runInTransaction } from '../lib/database';
import { MESSAGES } from '../lib/messages';
import { findAccountByEmail } from '../models/family.model';
import { consumeResetGuess, redeemResetCode, upsertResetCode } from '../models/password-reset.model';
import { deleteFamilySessions } from '../models/session.model';

export const RESET_CODE_LIFETIME_MINUTES = 30;

export async function requestPasswordReset(
  { dependencies, pool, now }: PublicContext,
  { email }: { email: string },
) {
  const { rateLimits, mailer, logger } = dependencies;
  if (!(await rateLimits.consumeResetMail(email))) return null;

  // The code is hashed for an unknown email too, and the mail is not awaited, so that neither the
  // response nor its timing reveals whether the account exists.
  const code = createResetCode();
  const codeHash = await hashSecret(code);
  const account = await findAccountByEmail(pool, email);
  if (!account) return null;

  const { parentUserId, language } = account.family;
  await upsertResetCode(pool, parentUserId, codeHash, addMinutes(now, RESET_CODE_LIFETIME_MINUTES));
  const { resetSubject, formatResetText } = MESSAGES[language];
  mailer
    .sendMail({ to: email, subject: resetSubject, text: formatResetText(code, RESET_CODE_LIFETIME_MINUTES) })
    // An SMTP error's message can quote the recipient.
    .catch((error: { code?: string; responseCode?: number }) =>
      logger.error(
        { errorCode: error.code, responseCode: error.responseCode },
        'Sending the reset mail failed',
      ),
    );
  return null;
}

export async function confirmPasswordReset(
  { dependencies, pool, now }: PublicContext,
  { email, code, password }: { email: string; code: string; password: string },
) {
  const createError = () => new ApiError('invalidResetCode', 'code is incorrect, expired or already used');
  const family = (await findAccountByEmail(pool, email))?.family;
  const codeHash = family && (await consumeResetGuess(pool, family.parentUserId, now));
  if (!(await verifySecret(codeHash, code)) || !family || !codeHash) throw createError();

  const passwordHash = await hashSecret(password);
  await runInTransaction(pool, async (transaction) => {
    if (!(await redeemResetCode(transaction, family.parentUserId, codeHash, passwordHash)))
      throw createError();
    await deleteFamilySessions(transaction, family.id);
  });
  dependencies.disconnectSockets(family.id);
  await dependencies.rateLimits.clearAccount(email);
  return null;
}
