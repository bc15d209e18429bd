import { screen } from '@testing-library/react-native';

import { buildUser } from './fakeServer';
import { renderApp } from './renderApp';

export const openAdmin = (path = '') => renderApp(`/admin${path}`, { user: buildUser({ role: 'curator' }) });

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
