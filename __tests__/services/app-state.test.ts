import { AppState } from 'react-native';

import { createDeviceAppState } from '@/services/app-state';

jest.mock('react-native', () => ({ AppState: {} }));

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
  [null, 'inactive'],
])('reports the state %s as %s', (currentState, expected) => {
  Object.assign(AppState, { currentState });
  expect(createDeviceAppState().getStatus()).toBe(expected);
});
