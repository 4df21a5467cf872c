import { fireEvent, screen } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { enterText, pressControl, renderApp } from '@/test/render-app';
import { createBranch, moveLeaf } from '@/workflows/branch-commands';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function addRecipes(recipeCount: number): Promise<void> {
  for (let index = 0; index < recipeCount; index += 1) {
    await addLeaf(context, { kind: 'recipe', title: `Soup ${index}` });
  }
}

describe('the tree', () => {
  it('acceptance 5: five recipes make a Recipes branch', async () => {
    await addRecipes(5);
    await renderApp(context);
    await pressControl('Recipes, 5 leaves');
    expect(await screen.findByLabelText('Recipes made, 0 of 5')).toBeOnTheScreen();
  });

  it('keeps four recipes on the main branch', async () => {
    await addRecipes(4);
    await renderApp(context);
    expect(await screen.findByRole('button', { name: 'Main branch, 4 leaves' })).toBeOnTheScreen();
    expect(screen.queryByText('Recipes')).toBeNull();
  });

  it('opens a leaf of a small tree by its title', async () => {
    await addLeaf(context, { kind: 'note', title: 'Paint', fields: { text: 'Sage green' } });
    await renderApp(context);
    await pressControl('Paint, Fresh');
    expect(await screen.findByText('Sage green')).toBeOnTheScreen();
  });

  it('zooms to a pressed leaf of a large tree', async () => {
    await addRecipes(20);
    await renderApp(context);
    const [leaf] = await screen.findAllByTestId('tree-leaf', { includeHiddenElements: true });
    await fireEvent.press(leaf);
    expect(await screen.findByText('Soup 0')).toBeOnTheScreen();
  });

  it('returns from a zoom to the whole tree', async () => {
    await addRecipes(20);
    await renderApp(context);
    await pressControl('Zoom in');
    await screen.findByText('Soup 0');
    await pressControl('Show whole tree');
    await screen.findByRole('button', { name: 'Zoom in' });
    expect(screen.queryByText('Soup 0')).toBeNull();
  });

  it('redacts the title of a sensitive leaf', async () => {
    await addLeaf(context, { kind: 'note', title: 'Bank login', isSensitive: true });
    await renderApp(context);
    await pressControl('Zoom in');
    expect(await screen.findByText('Private leaf')).toBeOnTheScreen();
    expect(screen.queryByText('Bank login', { includeHiddenElements: true })).toBeNull();
  });
});

describe('custom branches', () => {
  it('moves a leaf to a new branch', async () => {
    await addLeaf(context, { kind: 'note', title: 'Passport' });
    await renderApp(context);
    await pressControl('Main branch, 1 leaf');
    await pressControl(/^Passport/);
    await pressControl(/^More/);
    await pressControl(/^Move to branch/);
    await pressControl('New branch');
    await enterText('Branch name', 'Documents');
    await pressControl('Create and move');
    await pressControl('Back');
    await screen.findByText('No leaves on this branch');
    await pressControl('Back');
    expect(await screen.findByRole('button', { name: 'Documents, 1 leaf' })).toBeOnTheScreen();
  });

  describe('opened from the list view', () => {
    beforeEach(async () => {
      const branch = await createBranch(context, 'Documents');
      await moveLeaf(context, (await addLeaf(context, { kind: 'note' })).id, branch.id);
      context.updateSettings({ homeView: 'list' });
      await renderApp(context);
      await pressControl('All branches');
    });

    it('shows an error for a duplicate name', async () => {
      await pressControl('New branch');
      await enterText('Branch name', 'documents');
      await pressControl('Create branch');
      expect(
        await screen.findByText('You already have a branch called “Documents”.'),
      ).toBeOnTheScreen();
    });

    it('renames a branch', async () => {
      await pressControl('Rename or delete Documents');
      await pressControl('Rename');
      await enterText('Branch name', 'Papers');
      await pressControl('Save name');
      expect(await screen.findByRole('button', { name: /^Papers/ })).toBeOnTheScreen();
    });

    it('moves the leaves of a deleted branch to Notes', async () => {
      await pressControl('Rename or delete Documents');
      await pressControl('Delete');
      await pressControl('Delete branch');
      expect(await screen.findByRole('button', { name: /^Notes/ })).toHaveTextContent(/1 leaf/);
    });
  });
});
