import type { Leaf } from '@/domain/leaves/leaf';
import { findPhoneNumber } from '@/extraction/parsers/phone-number-parser';
import type { NewContact } from '@/services/contacts';
import { authorizeLeaf, requirePro } from '@/workflows/leaves/leaf-authorization';
import type { WorkflowContext } from '@/workflows/workflow-context';

const EMAIL_ADDRESS = /[\w.+-]{1,64}@(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,}/i;

function createContact(leaf: Leaf, locale: string): NewContact {
  // A kind that shows no number uses what the user left in the last kind that did.
  const { kind, fields } =
    [...leaf.otherKindContents, leaf]
      .filter((content) => content.kind === 'place' || 'text' in content.fields)
      .at(-1) ?? leaf;
  const text = 'text' in fields ? fields.text : leaf.rawText;
  const place = kind === 'place' ? fields : null;
  return {
    name: leaf.title,
    // A place's empty field has no fallback, because the user may have cleared it.
    phoneNumber: place === null ? findPhoneNumber(text, locale) : place.phoneNumber,
    email: EMAIL_ADDRESS.exec(text)?.[0] ?? null,
    address: place?.address ?? null,
  };
}

/** Opens the system's contact editor. Returns false when the user cancels it. */
export async function addContact(context: WorkflowContext, leafId: string): Promise<boolean> {
  const { clock, contacts } = context.services;
  requirePro(context);
  const leaf = await authorizeLeaf(context, leafId);
  return contacts.presentContactForm(createContact(leaf, clock.getLocale()));
}
