import { act, screen, waitFor } from '@testing-library/react-native';

import { PaywallScreen } from '~/screens/billing/PaywallScreen';
import { unavailableBilling } from '~/services/billing/unavailableBilling';
import { selectAccount } from '~/store/sessionSlice';

import { setPreviewControls } from '../../../dev/previewControls';
import {
  BUILDER_SUBSCRIPTION,
  createBillingServices,
  createPlanAccount,
  stubPurchaseRoute,
} from '../../../test/billingFactories';
import { createFailure } from '../../../test/fakeServer';
import { pressControl } from '../../../test/interactions';
import { renderRoute } from '../../../test/renderRoute';

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderPaywall(services = createBillingServices(), reason = 'upgrade') {
  const result = await renderRoute('Paywall', PaywallScreen, { reason }, services);
  await screen.findByText('Mesh quality');
  return result;
}

describe('comparison', () => {
  test("reads each row from the server's plans", async () => {
    await renderPaywall();

    expect(
      screen.getByLabelText('Models. Free: 3 in total. Builder: 8 a month. Master: 15 a month')
    ).toBeOnTheScreen();
  });

  test.each([
    ['quota', "You've used your 3 free models."],
    ['ar', 'Subscribe to see your builds in AR.'],
    ['export', 'Subscribe to export models as GLB files.'],
    ['photos', 'More photos per build add more detail.'],
  ])('explains the reason %s', async (reason, expectedText) => {
    const quota = { limit: 3, remaining: 0, period: 'lifetime', resetsAt: null };

    await renderPaywall(createBillingServices('free', { quota }), reason);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('states the price and renewal of the selected plan', async () => {
    await renderPaywall();

    await pressControl('Master, $9.99 a month', 'radio');

    expect(screen.getByText('Renews at $9.99 a month until you cancel.')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('closes with the Builder plan after Subscribe', async () => {
    const { store, getRoutes } = await renderPaywall();

    await pressControl('Subscribe');

    expect(selectAccount(store.getState()).plan.id).toBe('builder');
    await waitFor(() => expect(getRoutes()).toEqual([]));
  });

  test.each([
    ['cancel', 'Purchase cancelled.'],
    ['pending', 'Waiting for approval.'],
    ['fail', "The purchase didn't go through."],
  ])(
    'stays open and submits nothing after the outcome %s',
    async (purchaseOutcome, expectedText) => {
      setPreviewControls({ purchaseOutcome });
      const { services } = await renderPaywall();

      await pressControl('Subscribe');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(services.server.getRequests('POST /billing/purchases')).toEqual([]);
    }
  );

  test.each([
    [
      "another account's",
      createFailure(409, 'purchase_in_use'),
      'You subscribed with another account.',
    ],
    ['an invalid', createFailure(422, 'receipt_invalid'), "We couldn't confirm this purchase."],
    ['an expired', createPlanAccount('free'), "We couldn't confirm this purchase."],
  ])('explains %s receipt', async (_description, response, expectedText) => {
    const { services } = await renderPaywall();
    services.server.stubRoute('POST /billing/purchases', response);

    await pressControl('Subscribe');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('activates a paid purchase without a second payment after its submission failed', async () => {
    const { services, getRoutes } = await renderPaywall();
    const purchaseSpy = jest.spyOn(services.billing, 'purchase');
    services.server.stubRoute('POST /billing/purchases', createFailure(500, 'internal_error'));
    await pressControl('Subscribe');
    stubPurchaseRoute(services);

    await pressControl('Activate plan');

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
    await waitFor(() => expect(getRoutes()).toEqual([]));
  });

  test('keeps offering Activate plan while the store does not list the paid purchase', async () => {
    const { services } = await renderPaywall();
    services.server.stubRoute('POST /billing/purchases', createFailure(500, 'internal_error'));
    await pressControl('Subscribe');
    setPreviewControls({ storeSubscription: null });

    await pressControl('Activate plan');

    expect(screen.getByRole('button', { name: 'Activate plan' })).toBeEnabled();
  });

  test('starts one purchase when Subscribe is pressed twice', async () => {
    const { services } = await renderPaywall();
    const purchaseSpy = jest
      .spyOn(services.billing, 'purchase')
      .mockReturnValue(new Promise(() => {}));
    await pressControl('Subscribe');

    await pressControl('Subscribe');

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('closes when Restore purchases finds a subscription', async () => {
    const { getRoutes } = await renderPaywall();
    setPreviewControls({ storeSubscription: BUILDER_SUBSCRIPTION });

    await pressControl('Restore purchases');

    await waitFor(() => expect(getRoutes()).toEqual([]));
  });
});

describe('with a store subscription that the account lacks', () => {
  function renderWithSubscription(submissionResponse) {
    setPreviewControls({ storeSubscription: BUILDER_SUBSCRIPTION });
    const services = createBillingServices();
    services.server.stubRoute('POST /billing/purchases', submissionResponse);
    return renderPaywall(services);
  }

  test('disables Subscribe until the server has answered its submission', async () => {
    await renderWithSubscription(() => new Promise(() => {}));

    expect(screen.getByText('$4.99')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('offers Activate plan instead of a second payment when its submission fails', async () => {
    await renderWithSubscription(createFailure(500, 'internal_error'));

    expect(await screen.findByRole('button', { name: 'Activate plan' })).toBeEnabled();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('enables Activate plan without prices', async () => {
    setPreviewControls({ storeStatus: 'unreachable' });

    await renderWithSubscription(createFailure(500, 'internal_error'));

    expect(await screen.findByRole('button', { name: 'Activate plan' })).toBeEnabled();
  });

  test('offers no purchase when it belongs to another account', async () => {
    await renderWithSubscription(createFailure(409, 'purchase_in_use'));

    expect(await screen.findByText('You subscribed with another account.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('for a subscriber', () => {
  test('upgrades from Builder to Master', async () => {
    const { store } = await renderPaywall(createBillingServices('builder'));

    await pressControl('Upgrade to Master');

    expect(selectAccount(store.getState()).plan.id).toBe('master');
  });

  test('explains a paid upgrade that leaves the plan at Builder', async () => {
    const { services } = await renderPaywall(createBillingServices('builder'));
    services.server.stubRoute('POST /billing/purchases', createPlanAccount('builder'));

    await pressControl('Upgrade to Master');

    expect(screen.getByText("We couldn't confirm this purchase.")).toBeOnTheScreen();
  });

  test('says that Builder includes AR when it opens for AR', async () => {
    await renderPaywall(createBillingServices('builder'), 'ar');

    expect(screen.getByText('Your plan includes AR and GLB export.')).toBeOnTheScreen();
  });

  test('offers Manage subscription instead of a purchase on Master', async () => {
    await renderPaywall(createBillingServices('master'));

    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Upgrade/ })).toBeNull();
  });
});

describe('without a store', () => {
  test('says that subscribing is not available with the billing service of Android', async () => {
    await renderPaywall({ ...createBillingServices(), ...unavailableBilling });

    expect(screen.getByText('Subscribing is not available on this device.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('disables Subscribe offline', async () => {
    await renderPaywall();

    act(() => setPreviewControls({ isOnline: false }));

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('loads the prices on Retry after the store was unreachable', async () => {
    setPreviewControls({ storeStatus: 'unreachable' });
    await renderPaywall();
    setPreviewControls({ storeStatus: 'available' });

    await pressControl('Retry');

    expect(await screen.findByText('$4.99')).toBeOnTheScreen();
  });
});
