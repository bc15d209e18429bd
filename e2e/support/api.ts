import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

export const SIGN_IN_CODE = '123456';
export const CURATOR_EMAIL = 'curator@example.test';

const DEFAULT_PROFILE = {
  displayName: 'Meera',
  city: 'Pune',
  climateZone: 'warm_humid',
  budgetBand: 'mid',
  hasPets: false,
};

async function callApi(token, method, path, body) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

export const createEmail = () => `user-${randomUUID().slice(0, 8)}@example.test`;

/** A new session for the address. `call(method, path, body)` calls the API as that user. */
export async function createSession(email) {
  const { challengeId } = await callApi(null, 'POST', '/auth/codes', { email });
  const { token, user } = await callApi(null, 'POST', '/auth/session', { challengeId, code: SIGN_IN_CODE });
  const call = (method, path, body) => callApi(token, method, path, body);
  const findItem = async (path, name) => (await call('GET', path)).items.find((item) => item.name === name);
  return { token, user, call, findItem };
}

/** A session of a new, onboarded homeowner. */
export async function createHomeowner(profile = {}) {
  const session = await createSession(createEmail());
  return { ...session, user: await session.call('PUT', '/me', { ...DEFAULT_PROFILE, ...profile }) };
}
