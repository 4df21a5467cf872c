import { createBuiltInBranch, getBranchNameError, type Branch } from '@/domain/branches/branch';
import {
  findBranchGroup,
  groupLeavesByBranch,
  listMoveTargets,
} from '@/domain/branches/branch-groups';
import { COLLECTION_KINDS } from '@/domain/collections';
import { buildSummary } from '@/test/leaf-builders';

const CUSTOM_BRANCH: Branch = { id: 'documents', name: 'My documents', kind: null, createdAt: 0 };
const RECIPE_BRANCH = createBuiltInBranch('recipe', 0);
const recipe = buildSummary({ kind: 'recipe' });

describe('groupLeavesByBranch', () => {
  it('puts a kind without a branch on the main branch', () => {
    expect(groupLeavesByBranch([recipe], [])).toMatchObject([{ id: 'main', leaves: [recipe] }]);
  });

  it('keeps an automatic branch with fewer than five leaves', () => {
    expect(groupLeavesByBranch([recipe], [RECIPE_BRANCH])).toMatchObject([{ id: 'recipe' }]);
  });

  it('hides an empty branch only when it is automatic', () => {
    expect(groupLeavesByBranch([], [RECIPE_BRANCH, CUSTOM_BRANCH])).toMatchObject([
      { id: 'documents' },
    ]);
  });

  it('prefers branchId to the kind', () => {
    const leaf = { ...recipe, branchId: CUSTOM_BRANCH.id };
    expect(groupLeavesByBranch([leaf], [RECIPE_BRANCH, CUSTOM_BRANCH])).toMatchObject([
      { id: 'documents', leaves: [leaf] },
    ]);
  });
});

describe('findBranchGroup', () => {
  it.each(COLLECTION_KINDS)('keeps a leaf on a custom branch in the %s collection', (kind) => {
    const leaf = { ...buildSummary({ kind }), branchId: CUSTOM_BRANCH.id };
    expect(findBranchGroup(kind, [leaf], [])?.leaves).toEqual([leaf]);
  });

  it('omits a note on a custom branch from the note branch', () => {
    const leaf = { ...buildSummary({ kind: 'note' }), branchId: CUSTOM_BRANCH.id };
    expect(findBranchGroup('note', [leaf], [])?.leaves).toEqual([]);
  });

  it('returns a collection before its automatic branch exists', () => {
    expect(findBranchGroup('recipe', [recipe], [])?.leaves).toEqual([recipe]);
  });
});

describe('listMoveTargets', () => {
  it('omits the automatic branches of other kinds', () => {
    expect(
      listMoveTargets(buildSummary({ kind: 'note' }), [RECIPE_BRANCH, CUSTOM_BRANCH]),
    ).toMatchObject([
      { branchId: null, branch: { name: 'Main branch' }, isCurrent: true },
      { branchId: 'documents', isCurrent: false },
    ]);
  });

  it('marks Notes as current for a leaf from a deleted branch', () => {
    const targets = listMoveTargets({ ...recipe, branchId: 'note' }, [
      createBuiltInBranch('note', 0),
    ]);
    expect(targets.find(({ isCurrent }) => isCurrent)?.branch.name).toBe('Notes');
  });
});

describe('getBranchNameError', () => {
  it.each([
    ['Passwords', null],
    ['  ', 'Give the branch a name.'],
    [' my  DOCUMENTS ', 'You already have a branch called “My documents”.'],
    ['wishlist', '“Wishlist” grows by itself. Choose another name.'],
    ['a'.repeat(41), 'Keep it to 40 characters.'],
  ])('validates "%s"', (name, expected) => {
    expect(getBranchNameError(name, [CUSTOM_BRANCH])).toBe(expected);
  });
});
