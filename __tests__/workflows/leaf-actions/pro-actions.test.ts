import { DAY_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDraft, type DraftOptions } from '@/test/leaf-builders';
import { addContact } from '@/workflows/leaf-actions/add-contact';
import { exportPdf } from '@/workflows/leaf-actions/export-pdf';
import { translateLeaf } from '@/workflows/leaf-actions/translate-leaf';
import { editLeaf } from '@/workflows/leaves/leaf-commands';
import { deleteOrphanFiles } from '@/workflows/temporary-files';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

describe.each(Object.entries({ addContact, exportPdf, translateLeaf }))('%s', (_name, workflow) => {
  test('is rejected on the free tier', async () => {
    context.updateSettings({ isPro: false });
    const leaf = await addLeaf(context, { kind: 'note' });

    await expect(workflow(context, leaf.id)).rejects.toMatchObject({ code: 'upgradeRequired' });
  });

  test('is rejected for a sensitive leaf that stays locked', async () => {
    context.services.authenticator.authenticationResult = 'cancelled';
    const leaf = await addLeaf(context, { kind: 'note', isSensitive: true });

    await expect(workflow(context, leaf.id)).rejects.toMatchObject({
      code: 'authenticationRequired',
    });
  });
});

describe('an exported PDF', () => {
  async function exportHtml(options: DraftOptions): Promise<string> {
    const { documents, fileStore } = context.services;
    await exportPdf(context, (await addLeaf(context, options)).id);
    return new TextDecoder().decode(fileStore.readFile(documents.sharedFiles[0].uri));
  }

  test('escapes markup in the title and the fields', async () => {
    const html = await exportHtml({ kind: 'note', title: 'A & <b>', fields: { text: '<script>' } });

    expect(html).toContain('<h1>A &amp; &lt;b&gt;</h1>');
    expect(html).toContain('<td>&lt;script&gt;</td>');
  });

  test('inlines the screenshot', async () => {
    expect(await exportHtml({ kind: 'note' })).toMatch(/src="data:image\/jpeg;base64,[\w+/=]+"/);
  });

  test('has a file name without the path characters of its title', async () => {
    await exportHtml({ kind: 'note', title: '../Café: 50% off?' });

    expect(context.services.documents.sharedFiles[0].name).toBe('cafe-50-off.pdf');
  });

  test('has a file name within the 255-byte limit for a long Korean title', async () => {
    await exportHtml({ kind: 'note', title: '한'.repeat(80) });

    expect(context.services.documents.sharedFiles[0].name).toBe(`${'한'.repeat(60)}.pdf`);
  });

  test('is removed with the other temporary files', async () => {
    await exportHtml({ kind: 'note' });
    context.services.clock.advanceTime(2 * DAY_MS);
    await deleteOrphanFiles(context);

    const uris = [...context.services.fileStore.files.keys()];
    expect(uris.filter((uri) => uri.includes('temporary/'))).toEqual([]);
  });
});

test('a contact takes the phone number and email address from a note', async () => {
  const fields = { text: 'Call (212) 982-5089\nor write to sam@pipes.example.' };
  await addContact(context, (await addLeaf(context, { kind: 'note', title: 'Sam', fields })).id);

  expect(context.services.contacts.presentedContacts).toEqual([
    { name: 'Sam', phoneNumber: '(212) 982-5089', email: 'sam@pipes.example', address: null },
  ]);
});

describe.each<DraftOptions>([
  { kind: 'place', fields: { phoneNumber: null } },
  { kind: 'note', fields: { text: 'Ask for Sam' } },
])('a contact omits a number that was removed from a $kind', (draft) => {
  test.each([draft.kind, 'event'] as const)('when its kind is then %s', async (kind) => {
    const leaf = await addLeaf(context, { ...draft, lines: ['Call (212) 982-5089'] });
    await editLeaf(context, leaf.id, {
      original: leaf,
      edited: kind === 'event' ? buildDraft({ kind }) : leaf,
    });
    await addContact(context, leaf.id);

    expect(context.services.contacts.presentedContacts).toMatchObject([{ phoneNumber: null }]);
  });
});

test('recognised text is translated to the language of the locale', async () => {
  await translateLeaf(context, (await addLeaf(context, { kind: 'place', lines: ['Ouvert'] })).id);

  expect(context.services.translator.requests).toEqual([{ text: 'Ouvert', targetLanguage: 'en' }]);
});

test('the status bar is not translated', async () => {
  const lines = [
    { text: '9:41', frame: { left: 90, top: 45, width: 110, height: 48 } },
    { text: 'Ouvert', frame: { left: 48, top: 600, width: 150, height: 48 } },
  ];
  const leaf = await addLeaf(context, { kind: 'place', lines });
  await translateLeaf(context, leaf.id);

  expect(context.services.translator.requests).toMatchObject([{ text: 'Ouvert' }]);
});
