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
