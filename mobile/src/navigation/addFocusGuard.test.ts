import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { purchasePlan } from '~/store/billing/billingThunks';
import { draftCreated } from '~/store/drafts/draftsSlice';

import { createBillingServices } from '../../test/billingFactories';
import { createDeferredResponse } from '../../test/communityFactories';
import { createDraft, createDraftPhoto } from '../../test/draftFactories';
import { createBuild, createCollection } from '../../test/factories';
import { pressControl, pressTwice, typeText } from '../../test/interactions';
import { renderApp, waitForRoutes } from '../../test/renderApp';

const openScreen = ({ navigation }, name, params?) =>
  act(async () => navigation.dispatch(StackActions.push(name, params)));

async function openChangedForm() {
  const app = await renderApp();
  await openScreen(app, 'CollectionEditor', {});
  await typeText('Name', 'Castles');
  return app;
}

async function startGeneration() {
  const app = await renderApp();
  const { services, store } = app;
  const response = createDeferredResponse();
  services.server.stubRoute('POST /builds', response.handleRequest);
  const photos = {
    front: createDraftPhoto(services, 'front'),
    back: createDraftPhoto(services, 'back'),
  };
  await act(async () => store.dispatch(draftCreated(createDraft({ photos }))));
  await openScreen(app, 'BuildDetailsForm', { draftId: 'draft-1' });
  await pressControl('Generate');
  return { app, acceptBuild: () => act(async () => response.sendResponse(createBuild())) };
}

test('closes one screen when Back is pressed twice', async () => {
  const app = await renderApp();
  await openScreen(app, 'Settings');
  await openScreen(app, 'About');

  await pressTwice('Back');

  await waitForRoutes(app, ['Tabs', 'Settings']);
});

test('says where the build went when the user left during Generate', async () => {
  const { acceptBuild } = await startGeneration();
  await pressControl('Back');

  await acceptBuild();

  expect(screen.getByText('Race Kart is uploading. Find it in My Builds.')).toBeOnTheScreen();
});

describe('under a screen that a link or a toast opened', () => {
  test('closes Build details once Generate has succeeded', async () => {
    const { app, acceptBuild } = await startGeneration();
    await openScreen(app, 'About');

    await acceptBuild();

    await waitForRoutes(app, ['Tabs', 'About']);
  });

  test('closes a form once it is saved', async () => {
    const app = await openChangedForm();
    const response = createDeferredResponse();
    app.services.server.stubRoute('POST /collections', response.handleRequest);
    await pressControl('Save');
    await openScreen(app, 'About');

    await act(async () => response.sendResponse(createCollection()));

    await waitForRoutes(app, ['Tabs', 'About']);
  });

  test('closes the Paywall once the purchase is complete', async () => {
    const app = await renderApp(createBillingServices('free'));
    await openScreen(app, 'Paywall', { reason: 'upgrade' });
    await openScreen(app, 'About');

    await act(() => app.store.dispatch(purchasePlan('builder')));

    await waitForRoutes(app, ['Tabs', 'About']);
  });

  test('returns to the tabs past a changed form after Discard', async () => {
    const app = await openChangedForm();
    await openScreen(app, 'About');
    await act(async () => app.navigation.dispatch(StackActions.popTo('Tabs')));

    await pressControl('Discard');

    await waitForRoutes(app, ['Tabs']);
  });
});
