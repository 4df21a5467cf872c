import { Contact } from 'expo-contacts';
import { Platform } from 'react-native';

import { createDeviceContacts } from '@/services/contacts';

jest.mock('expo-contacts', () => ({ Contact: { presentCreateForm: jest.fn() } }));
jest.mock('react-native', () => ({ Platform: {} }));

const CONTACT = { name: 'Lupa', phoneNumber: null, email: null, address: null };

it.each([
  ['ios', 'givenName'],
  ['android', 'company'],
])('on %s, passes the name as %s', async (platform, field) => {
  Object.assign(Platform, { OS: platform });

  await createDeviceContacts().presentContactForm(CONTACT);

  expect(jest.mocked(Contact.presentCreateForm).mock.lastCall?.[0]).toHaveProperty(field, 'Lupa');
});
