import { screen } from '@testing-library/react-native';

import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { addNonImageAsset, EVENT_LINES } from '@/test/import-fixtures';
import { pressControl, renderApp } from '@/test/render-app';
import { takeLoggedOperations } from '@/test/test-logger';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.services.photoLibrary.permission = 'granted';
});

describe('failure', () => {
  function limitAccess() {
    context.services.photoLibrary.permission = 'limited';
  }

  function addCloudScreenshot() {
    addScreenshot(context.services, { lines: EVENT_LINES, isInCloud: true });
    context.services.photoLibrary.downloadResult = 'failed';
  }

  function addTruncatedScreenshot() {
    const { fileStore } = context.services;
    const { uri } = addScreenshot(context.services, { lines: EVENT_LINES });
    fileStore.writeFile(uri, fileStore.readFile(uri).slice(0, -10));
  }

  function addOversizedScreenshot() {
    addScreenshot(context.services, { lines: [], width: 20_000, height: 20_000 });
  }

  function fillStorage() {
    addScreenshot(context.services, { lines: EVENT_LINES });
    context.services.fileStore.availableBytes = 0;
  }

  it.each<[RegExp, string, () => unknown, boolean]>([
    [/sees only some photos/, 'Open Settings', limitAccess, false],
    [/No screenshots yet/, 'Choose a screenshot', () => {}, false],
    [/is in the cloud/, 'Try again', addCloudScreenshot, true],
    [/isn’t an image/, 'Choose a screenshot', () => addNonImageAsset(context), true],
    [/is damaged/, 'Choose a screenshot', addTruncatedScreenshot, true],
    [/image is too big/, 'Choose a screenshot', addOversizedScreenshot, true],
    [/is full/, 'Try again', fillStorage, true],
  ])('%s offers "%s"', async (title, actionLabel, injectFailure, isLogged) => {
    injectFailure();
    await renderApp(context);
    await pressControl('Catch');
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: actionLabel })).toBeOnTheScreen();
    expect(takeLoggedOperations()).toEqual(isLogged ? ['runImportRequest'] : []);
  });

  it('reviews an image from the picker while access is limited', async () => {
    limitAccess();
    context.services.photoLibrary.pickerSelection = [
      addScreenshot(context.services, { lines: EVENT_LINES }),
    ];
    await renderApp(context);
    await pressControl('Catch');
    await pressControl('Choose a screenshot');
    expect(await screen.findByDisplayValue('Dinner at Lupa')).toBeOnTheScreen();
  });
});
