import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '@/i18n';
import englishStrings from '@/i18n/en/admin.json';
import hindiStrings from '@/i18n/hi/admin.json';
import { translateServerMessage } from '@/services/adminErrors';

const SERVER_DIRECTORY = 'server/aangan';

beforeAll(() => i18n.changeLanguage('hi'));

it('translates a known message', () => {
  expect(translateServerMessage('No account has this ID')).toBe(hindiStrings.serverErrors.unknownAccount);
});

it('returns an unknown message unchanged', () => {
  expect(translateServerMessage('Remove the repeated entry')).toBe('Remove the repeated entry');
});

it("lists only messages that occur in the server's source", () => {
  const serverSource = readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.py'))
    .map((file) => readFileSync(path.join(SERVER_DIRECTORY, file), 'utf8'))
    .join('');
  const messages = Object.values(englishStrings.serverErrors);
  expect(messages.filter((message) => !serverSource.includes(`"${message}"`))).toEqual([]);
});
