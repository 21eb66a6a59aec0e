import * as z from 'zod';

export const CODE_LENGTH = 6;
const MAX_ADDRESS_LENGTH = 254;
const MAX_TYPED_CODE_LENGTH = 64;

/** Accepts separators, and the digits of full-width, Arabic and Persian keyboards. */
function normalizeCode(text) {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export const requestCodeSchema = z.strictObject({
  emailOrPhone: z
    .string()
    .trim()
    .min(1, 'Enter your e-mail address or phone number.')
    .max(MAX_ADDRESS_LENGTH, `Use ${MAX_ADDRESS_LENGTH} characters or fewer.`),
});

export const verifyCodeSchema = requestCodeSchema.extend({
  code: z
    .string()
    .max(MAX_TYPED_CODE_LENGTH, { error: `Enter the ${CODE_LENGTH}-digit code.`, abort: true })
    .overwrite(normalizeCode)
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code.`),
});
