import type {
  CodeReply,
  EndpointName,
  SetupRequest,
  SignInOptions,
  SocialProof,
  SocialProvider,
  Tokens,
} from '@church-directory/core';
import axios from 'axios';
import { requestTo, type Arguments, type Reply } from './endpoints';
import { send } from './transport';

/** A call that needs no token. */
export function callPublic<Name extends EndpointName>(
  name: Name,
  ...[parts]: Arguments<Name, { baseURL?: string }>
): Promise<Reply<Name>> {
  return send(axios, requestTo(name, parts));
}

let spent: { proof: string; tokens: Tokens } | null = null;

/** A code or a set-up link works once. If the step after it fails, Retry gets the same tokens. */
async function spendProof(body: object, spend: () => Promise<Tokens>): Promise<Tokens> {
  const proof = JSON.stringify(body);
  if (spent?.proof !== proof) spent = { proof, tokens: await spend() };
  return spent.tokens;
}

export function forgetSpentProof(): void {
  spent = null;
}

export function fetchSignInOptions(serverAddress: string): Promise<SignInOptions> {
  return callPublic('GET /auth/options', { baseURL: serverAddress });
}

export function requestCode(email: string): Promise<CodeReply> {
  return callPublic('POST /auth/otp/request', { body: { email } });
}

export function verifyCode(email: string, code: string): Promise<Tokens> {
  const body = { email, code };
  return spendProof(body, () => callPublic('POST /auth/otp/verify', { body }));
}

export function setUpChurch(request: SetupRequest): Promise<Tokens> {
  return spendProof(request, () => callPublic('POST /auth/setup', { body: request }));
}

export function fetchSocialProvider(): Promise<SocialProvider> {
  return callPublic('GET /auth/social');
}

export function proveSocialSignIn(proof: SocialProof): Promise<Tokens> {
  return callPublic('POST /auth/social', { body: proof });
}
