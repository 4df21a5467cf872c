import type { Leaf } from '@/domain/leaves/leaf';
import { applyEdit } from '@/domain/leaves/leaf-edit';
import { upgradeLeaf } from '@/domain/leaves/leaf-upgrade';
import { getIndexableText } from '@/domain/secrets/indexable-text';
import { detectVisibleLabel, mergePrivacy, protectDraft } from '@/domain/secrets/leaf-privacy';
import { buildDate, buildDraft, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

const STAY = {
  kind: 'trip',
  title: 'Lake cabin',
  fields: { mode: 'stay', departAt: buildDate('2027-03-19T15:00') },
} as const;
const WIFI_TEXT = 'Lake cabin\nWi-Fi password: otter2291';
const BOOKING_TEXT = 'Booking confirmed\nPIN: 9042\nLake cabin';

function editLeaf(leaf: Leaf, changes: object): Leaf {
  return applyEdit(leaf, { original: leaf, edited: { ...leaf, ...changes } }, TEST_TIME.now);
}

describe('protectDraft', () => {
  it('replaces a title that holds the secret', () => {
    const draft = buildDraft({ kind: 'note', title: 'My PIN is 9042' });

    expect(protectDraft(draft, draft.title)).toMatchObject({ isSensitive: true, title: 'PIN' });
  });

  it('keeps a title that holds no secret', () => {
    expect(protectDraft(buildDraft(STAY), WIFI_TEXT)).toMatchObject({
      isSensitive: true,
      title: 'Lake cabin',
    });
  });

  it('removes the title suggestions that hold the secret', () => {
    const draft = { ...buildDraft(STAY), suggestions: { title: ['otter2291', 'House rules'] } };

    expect(protectDraft(draft, WIFI_TEXT).suggestions.title).toEqual(['House rules']);
  });

  it.each([BOOKING_TEXT, 'Passport no. 533401872', 'Door code 9042'])(
    'does not hide a trip for %j',
    (text) => {
      expect(protectDraft(buildDraft(STAY), text).isSensitive).toBe(false);
    },
  );

  it("hides a note that has a booking's PIN", () => {
    expect(protectDraft(buildDraft({ kind: 'note' }), BOOKING_TEXT).isSensitive).toBe(true);
  });

  it('hides a passport number on a trip that has no details', () => {
    const draft = buildDraft({ kind: 'trip' });

    expect(protectDraft(draft, 'Passport no. 533401872').isSensitive).toBe(true);
  });
});

describe('detectVisibleLabel', () => {
  const buildWifiDraft = (networkName: string, codeText: string) =>
    buildDraft({ kind: 'code', fields: { codeType: 'wifi', networkName, codeText } });

  it('is the title of a dated leaf', () => {
    expect(detectVisibleLabel(buildDraft(STAY), WIFI_TEXT)).toBe('Lake cabin');
  });

  it('is the sort of secret when the title of a dated leaf holds it', () => {
    const draft = buildDraft({ ...STAY, title: 'Cabin OTTER2291' });

    expect(detectVisibleLabel(draft, WIFI_TEXT)).toBe('Wi-Fi password');
  });

  it('is the sort of secret for an undated leaf', () => {
    expect(detectVisibleLabel(buildDraft({ kind: 'note' }), '4242424242424242')).toBe('Bank card');
  });

  it('names Wi-Fi when recognition misread its capital I', () => {
    const text = 'WIFl: Attic\nPASSWORD: otter2291';

    expect(detectVisibleLabel(buildDraft({ kind: 'note' }), text)).toBe('Wi-Fi password');
  });

  it('is the name of a network', () => {
    expect(detectVisibleLabel(buildWifiDraft('Attic', 'otter'), '')).toBe('Attic Wi-Fi');
  });

  it('omits a network name that holds the password', () => {
    expect(detectVisibleLabel(buildWifiDraft('Otter5G', 'otter'), '')).toBe('Wi-Fi password');
  });
});

describe('editing a sensitive leaf', () => {
  const buildStay = (visibleLabel: string | null) =>
    buildLeaf({ ...STAY, rawText: WIFI_TEXT, isSensitive: true, visibleLabel });

  it('updates a detected label', () => {
    expect(editLeaf(buildStay('Lake cabin'), { title: 'Easter' }).visibleLabel).toBe('Easter');
  });

  it.each(['Away', null])('keeps the label %j that the user chose', (visibleLabel) => {
    expect(editLeaf(buildStay(visibleLabel), { title: 'Easter' })).toMatchObject({ visibleLabel });
  });
});

describe.each([BOOKING_TEXT, 'Passport no. 533401872', 'Door code 9042'])(
  'a trip with the incidental secret %j',
  (rawText) => {
    const leaf = buildLeaf({ ...STAY, rawText });

    it('becomes sensitive when it is changed to a note', () => {
      expect(editLeaf(leaf, { kind: 'note', fields: { text: rawText } }).isSensitive).toBe(true);
    });

    it('stays visible when its title changes', () => {
      expect(editLeaf(leaf, { title: 'Easter' }).isSensitive).toBe(false);
    });
  },
);

describe('mergePrivacy', () => {
  it('labels a plan by its own title when a later screenshot adds a secret', () => {
    const rawText = 'Wi-Fi password: otter2291';
    const visibleLabel = 'Wi-Fi password';
    const incoming = buildLeaf({ kind: 'note', rawText, isSensitive: true, visibleLabel });

    expect(mergePrivacy(buildLeaf(STAY), incoming).visibleLabel).toBe('Lake cabin');
  });
});

describe('a leaf that the user marked as not sensitive', () => {
  const leaf = buildLeaf({ kind: 'note', rawText: WIFI_TEXT, fields: { text: WIFI_TEXT } });
  const appendText = (text: string) =>
    editLeaf(leaf, { fields: { ...leaf.fields, text: `${WIFI_TEXT}\n${text}` } });
  const mergeText = (rawText: string) =>
    mergePrivacy(leaf, buildLeaf({ kind: 'note', rawText, isSensitive: true }));

  it('stays visible when its title changes', () => {
    expect(editLeaf(leaf, { title: 'Guest password reminder' }).isSensitive).toBe(false);
  });

  it('stays visible when ordinary text is added', () => {
    expect(appendText('Router is upstairs').isSensitive).toBe(false);
  });

  it('becomes sensitive, with a label, when another secret is added', () => {
    expect(appendText('Admin password: heron77')).toMatchObject({
      isSensitive: true,
      visibleLabel: 'Wi-Fi password',
    });
  });

  it('stays visible when a later screenshot repeats the secret', () => {
    expect(mergeText('Password: otter2291').isSensitive).toBe(false);
  });

  it('becomes sensitive when a later screenshot has another secret', () => {
    expect(mergeText('Password: heron77').isSensitive).toBe(true);
  });
});

describe('getIndexableText', () => {
  it('is only the label of a sensitive leaf', () => {
    const leaf = buildLeaf({
      ...STAY,
      rawText: WIFI_TEXT,
      isSensitive: true,
      visibleLabel: 'Away',
    });

    expect(getIndexableText(leaf)).toEqual({ title: 'Away', fieldsText: '', rawText: '' });
  });

  it("omits the line with a booking's PIN", () => {
    const leaf = buildLeaf({ ...STAY, rawText: BOOKING_TEXT });

    expect(getIndexableText(leaf).rawText).toBe('Booking confirmed\nLake cabin');
  });
});

describe('upgradeLeaf', () => {
  it('hides, labels and retitles a leaf whose secret version 1 missed', () => {
    const leaf = buildLeaf({ kind: 'note', title: 'SSN 412550193', rawText: 'SSN 412550193' });

    expect(upgradeLeaf(leaf)).toMatchObject({
      isSensitive: true,
      title: 'ID number',
      visibleLabel: 'ID number',
    });
  });

  describe('for a stay that version 1 titled after its secret', () => {
    const upgradeStay = (destinationName: string, editedFields: string[] = []) =>
      upgradeLeaf(
        buildLeaf({
          kind: 'trip',
          title: 'Wi-Fi password',
          fields: { ...STAY.fields, destinationName },
          rawText: WIFI_TEXT,
          isSensitive: true,
          visibleLabel: null,
          editedFields,
        }),
      );

    it('titles and labels it after its property', () => {
      expect(upgradeStay('Lake cabin')).toMatchObject({
        title: 'Stay at Lake cabin',
        visibleLabel: 'Stay at Lake cabin',
      });
    });

    it('keeps a property name that holds the secret out of the label', () => {
      expect(upgradeStay('otter2291').visibleLabel).toBe('Wi-Fi password');
    });

    it('keeps that title when the user typed it', () => {
      expect(upgradeStay('Lake cabin', ['title']).title).toBe('Wi-Fi password');
    });
  });

  it('gives no label to a leaf that only the user made sensitive', () => {
    expect(upgradeLeaf(buildLeaf({ ...STAY, isSensitive: true })).visibleLabel).toBeNull();
  });
});
