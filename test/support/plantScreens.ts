import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { plants } from './catalog';
import { server } from './renderApp';

const listRecords = (user, resource) => [...server.getRecords(user, resource).values()];
export const expectAirKits = (user, expectedKits) =>
  waitFor(() => expect(listRecords(user, 'airkits')).toMatchObject(expectedKits));

export function archivePlant(slug) {
  server.on('GET /plants', () => ({
    items: plants.map((plant) => ({ ...plant, archived: plant.slug === slug })),
  }));
}

/** Presses repeatedly without a render in between. */
export async function pressRapidly(name, pressCount) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    for (let index = 0; index < pressCount; index++) fireEvent.press(button);
  });
}
