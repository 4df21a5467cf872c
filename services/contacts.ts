import { Contact } from 'expo-contacts';
import { Platform } from 'react-native';

export interface NewContact {
  name: string;
  phoneNumber: string | null;
  email: string | null;
  address: string | null;
}

export interface Contacts {
  /** Opens the system's contact editor, filled in. Returns false when it is cancelled. */
  presentContactForm(contact: NewContact): Promise<boolean>;
}

export function createDeviceContacts(): Contacts {
  return {
    presentContactForm: ({ name, phoneNumber, email, address }) =>
      Contact.presentCreateForm({
        // Android's editor ignores a name in the intent's data rows, but accepts a company.
        ...(Platform.OS === 'android' ? { company: name } : { givenName: name }),
        phones: phoneNumber === null ? [] : [{ label: 'main', number: phoneNumber }],
        emails: email === null ? [] : [{ label: 'work', address: email }],
        addresses: address === null ? [] : [{ label: 'work', street: address }],
      }),
  };
}
