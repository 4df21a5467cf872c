import type { Contacts, NewContact } from '@/services/contacts';

export interface FakeContacts extends Contacts {
  isFormCancelled: boolean;
  presentedContacts: NewContact[];
}

export function createFakeContacts(): FakeContacts {
  const contacts: FakeContacts = {
    isFormCancelled: false,
    presentedContacts: [],
    async presentContactForm(contact) {
      contacts.presentedContacts.push(contact);
      return !contacts.isFormCancelled;
    },
  };
  return contacts;
}
