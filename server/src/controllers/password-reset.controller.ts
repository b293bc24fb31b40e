import { addMinutes } from 'date-fns/addMinutes';
import { createResetCode, hashSecret, matchPassword, verifySecret } from '../accounts/credentials';
import { clearAccountLimits, RESET_CODE_LIFETIME_MINUTES } from '../accounts/rate-limits';
import type { PublicContext } from '../context';
import { runInTransaction } from '../database/pool';
import { ApiError } from '../http/api-error';
import { MESSAGES } from '../locales/messages';
import { findAccountByEmail } from '../models/family.model';
import { consumeResetGuess, redeemResetCode, upsertResetCode } from '../models/password-reset.model';
import { endFamilySessions } from '../models/session.model';

/**
 * The code is hashed for an unknown email too, and the mail is not awaited, so that neither the
 * response nor its timing reveals whether the account exists.
 */
async function mailResetCode({ dependencies, pool, now }: PublicContext, email: string): Promise<void> {
  const code = createResetCode();
  const codeHash = await hashSecret(code);
  const account = await findAccountByEmail(pool, email);
  if (!account) return;

  const { parentUserId, language } = account.family;
  await upsertResetCode(pool, parentUserId, codeHash, addMinutes(now, RESET_CODE_LIFETIME_MINUTES));
  const { resetSubject, formatResetText } = MESSAGES[language];
  dependencies.mailer
    .sendMail({ to: email, subject: resetSubject, text: formatResetText(code, RESET_CODE_LIFETIME_MINUTES) })
    // An SMTP error's message can quote the recipient.
    .catch(({ code: errorCode, responseCode }: { code?: string; responseCode?: number }) =>
      dependencies.logger.error({ errorCode, responseCode }, 'Sending the reset mail failed'),
    );
}

export async function requestPasswordReset(
  context: PublicContext,
  { email, id }: { email: string; id?: string },
) {
  const { resetMails, resetRequests } = context.dependencies.rateLimits;
  const requestKey = id && `${id} ${email}`;
  // A second code would invalidate the one that the parent is reading.
  if (requestKey && (await resetRequests.hasEvents(requestKey))) return null;
  await resetMails.admitEvent(email);
  await mailResetCode(context, email);
  if (requestKey) await resetRequests.countEvent(requestKey);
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
  const isFirstUse = await runInTransaction(pool, async (transaction) => {
    const isRedeemed = await redeemResetCode(transaction, family.parentUserId, codeHash, passwordHash);
    if (isRedeemed) await endFamilySessions(transaction, family.id, 'passwordReset');
    return isRedeemed;
  });
  if (isFirstUse) {
    dependencies.disconnectSockets(family.id);
    await clearAccountLimits(dependencies.rateLimits, email);
    return null;
  }
  // A used code changes nothing, but acknowledges a repeat of the request whose response was lost.
  if (!(await matchPassword((await findAccountByEmail(pool, email))?.passwordHash, password)))
    throw createError();
  return null;
}
