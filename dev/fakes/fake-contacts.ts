import type { Contacts, NewContact } from '@/services/contacts';

export interface FakeContacts extends Contacts {
  presentedContacts: NewContact[];
}

export function createFakeContacts(): FakeContacts {
  const contacts: FakeContacts = {
    presentedContacts: [],
    async presentContactForm(contact) {
      contacts.presentedContacts.push(contact);
      return true;
    },
  };
  return contacts;
}
