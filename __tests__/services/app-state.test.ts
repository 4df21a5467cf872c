import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';

import { createDeviceAppState } from '@/services/app-state';

const mockEvents = new EventEmitter();

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: {
    addEventListener: (name: string, listener: () => void) => mockEvents.on(name, listener),
  },
}));

function changeState(currentState: string): void {
  Object.assign(AppState, { currentState });
  mockEvents.emit('change', currentState);
}

function recordStatuses(): string[] {
  const statuses: string[] = [];
  mockEvents.removeAllListeners();
  changeState('active');
  createDeviceAppState().addStatusListener((status) => statuses.push(status));
  return statuses;
}

describe('on Android', () => {
  it('reports inactive while the window has no focus', () => {
    const statuses = recordStatuses();

    mockEvents.emit('blur');
    mockEvents.emit('focus');

    expect(statuses).toEqual(['inactive', 'active']);
  });

  it('ignores the focus events that follow a state change', () => {
    const statuses = recordStatuses();

    changeState('background');
    mockEvents.emit('blur');
    changeState('active');
    mockEvents.emit('focus');

    expect(statuses).toEqual(['background', 'active']);
  });
});
