import type {
  SetupRequest,
  SignInOptions,
  SocialProof,
  SocialProvider,
  Tokens,
} from '@church-directory/core';
import axios from 'axios';
import { send } from './transport';

/** A call that needs no token. */
export function postPublic<Reply>(url: string, data: unknown): Promise<Reply> {
  return send(axios, { method: 'POST', url, data });
}

let spent: { proof: string; tokens: Tokens } | null = null;

/** A code or a set-up link works once. If the step after it fails, Retry gets the same tokens. */
async function spendProof(url: string, data: unknown): Promise<Tokens> {
  const proof = JSON.stringify(data);
  if (spent?.proof !== proof) spent = { proof, tokens: await postPublic<Tokens>(url, data) };
  return spent.tokens;
}

export function forgetSpentProof(): void {
  spent = null;
}

export function fetchSignInOptions(serverAddress: string): Promise<SignInOptions> {
  return send(axios, { baseURL: serverAddress, url: '/auth/options' });
}

export function requestCode(email: string): Promise<void> {
  return postPublic('/auth/otp/request', { email });
}

export function verifyCode(email: string, code: string): Promise<Tokens> {
  return spendProof('/auth/otp/verify', { email, code });
}

export function setUpChurch(request: SetupRequest): Promise<Tokens> {
  return spendProof('/auth/setup', request);
}

export function fetchSocialProvider(): Promise<SocialProvider> {
  return send(axios, { url: '/auth/social' });
}

export function proveSocialSignIn(proof: SocialProof): Promise<Tokens> {
  return postPublic('/auth/social', proof);
}
