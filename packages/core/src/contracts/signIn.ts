import { z } from 'zod';
import { problem } from '../problems';
import type { Endpoints } from './endpoint';
import { emailField, lineField, nameField, timeZoneField } from './fields';

/** Sent by the web app, whose refresh token lives in an HttpOnly cookie and never in a body. */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';
/** Lasts as long as that cookie, holds no secret, and can be read and removed by the web app. */
export const SIGNED_IN_COOKIE = 'signed-in';

export const codeRequest = z.object({ email: emailField });

/** An address at which someone has been guessing gets long codes. */
export const CODE_DIGITS = { short: 6, long: 16 };

export const codeReply = z.object({
  /** False when the address has had its share of mail: its newest code then works again instead. */
  sent: z.boolean(),
  /** Mail is running short: only members and the invited get any, and perhaps no new one. */
  isRationed: z.literal(true).optional(),
});
export type CodeReply = z.infer<typeof codeReply>;

export const codeAnswer = codeRequest.extend({
  code: z
    .string(problem('signInCode'))
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(RegExp(`^(\\d{${CODE_DIGITS.short}}|\\d{${CODE_DIGITS.long}})$`), problem('signInCode')),
});
export type CodeAnswer = z.infer<typeof codeAnswer>;

export const tokensReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});
export type Tokens = z.infer<typeof tokensReply>;

export const refreshRequest = z.object({ refreshToken: z.string().max(200).optional() });

export const signInOptions = z.object({
  mailIsSetUp: z.boolean(),
  hasChurch: z.boolean(),
  /** `null` on a server with several churches, which does not tell strangers who they are. */
  churchName: z.string().nullable(),
  /** The name on the social login's button, or `null` when the server has no provider. */
  socialProvider: z.string().nullable(),
});
export type SignInOptions = z.infer<typeof signInOptions>;

export const churchDetails = z.object({ name: lineField(100), timeZone: timeZoneField });

export const setupRequest = z.object({
  token: z.string().regex(/^[\w-]{0,200}$/),
  churchName: churchDetails.shape.name,
  timeZone: timeZoneField,
  firstName: nameField,
  lastName: nameField,
  email: emailField,
});
export type SetupRequest = z.infer<typeof setupRequest>;

/** Where the app sends the browser to begin a social login. */
export const socialProviderReply = z.object({
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  redirectUri: z.string(),
});
export type SocialProvider = z.infer<typeof socialProviderReply>;

/** A `state` that starts so came from a phone app, to which the browser must return. */
export const PHONE_STATE_PREFIX = 'phone.';
export const PHONE_RETURN_URL = 'churchdirectory://sign-in';

const providerText = z.string().min(1).max(16_000);

/** What the provider sends the browser back with: no code if the user declined. */
export const socialReturn = z.object({
  code: providerText.optional(),
  state: providerText.optional(),
});
export type SocialReturn = z.infer<typeof socialReturn>;

const providerRefusal = z.object({
  error: z.string().optional(),
  error_description: z.string().optional(),
});

/** The provider's code with its PKCE verifier, or an ID token that it issued to this server's client. */
export const socialProof = z.union([
  z.object({ code: providerText, codeVerifier: providerText, nonce: providerText }),
  z.object({ idToken: providerText }),
]);
export type SocialProof = z.infer<typeof socialProof>;

export const signInEndpoints = {
  'GET /auth/options': { reply: signInOptions },
  'POST /auth/setup': { body: setupRequest, reply: tokensReply },
  'POST /auth/otp/request': { body: codeRequest, reply: codeReply },
  'POST /auth/otp/verify': { body: codeAnswer, reply: tokensReply },
  'POST /auth/refresh': { body: refreshRequest, reply: tokensReply },
  'POST /auth/sign-out': { body: refreshRequest },
  'GET /auth/social': { reply: socialProviderReply },
  'GET /auth/social/return': { query: socialReturn.extend(providerRefusal.shape) },
  'POST /auth/social': { body: socialProof, reply: tokensReply },
} satisfies Endpoints;
