import { screen } from '@testing-library/react-native';
import { answerDialog, openTab, press, renderApp, runAndSettle } from '@tests/support/render-app';
import { sendReading, startReaderRuntime } from '@tests/support/start-runtime';
import { updateCriteria } from '../offer-settings-slice';

async function renderOneOffer() {
  const app = await renderApp(await startReaderRuntime());
  await openTab('Offers');
  await runAndSettle(() => sendReading(app));
  return app;
}

test('lists an offer that is read while the tab is open', async () => {
  await renderOneOffer();

  expect(screen.getByRole('button', { name: /\$12.00 · DoorDash/ })).toHaveTextContent(
    /Accept8 mi · 20 min\$1.50\/mi12:00 PM · Not marked\$36\/hr/,
  );
});

test('filters by verdict', async () => {
  const app = await renderOneOffer();
  await runAndSettle(() => sendReading(app, { payoutCents: 300 }));

  await press('Decline', 'radio');

  expect(screen.getAllByText(/· DoorDash/).map((element) => element.props.children)).toEqual([
    '$3.00 · DoorDash',
  ]);
});

test('offers a retry when the list cannot be read', async () => {
  const app = await renderOneOffer();
  jest.spyOn(app.services.database, 'getAllSync').mockImplementationOnce(() => {
    throw new Error('I/O error');
  });
  await press('Accept', 'radio');

  await press('Try again');

  expect(screen.queryByText('Couldn’t load this')).toBeNull();
});

describe('offer detail', () => {
  test('records the decision', async () => {
    await renderOneOffer();
    await press(/DoorDash/);

    await press('Accepted', 'radio');

    expect(screen.getByRole('radio', { name: 'Accepted' })).toBeChecked();
  });

  test('shows the original targets after they change', async () => {
    const { store } = await renderOneOffer();
    await runAndSettle(() => store.dispatch(updateCriteria({ minPerMileCents: 900 })));

    await press(/DoorDash/);

    expect(screen.getByText('Your target $1.00')).toBeVisible();
  });

  test('deletes the offer after confirmation', async () => {
    const app = await renderOneOffer();
    await press(/DoorDash/);

    await press('Delete offer');
    await answerDialog(app, true);

    expect(screen.getByText('No offers yet')).toBeVisible();
  });
});
