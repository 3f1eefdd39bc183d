import { act, screen } from '@testing-library/react-native';
import { renderApp, runAndSettle } from '../support/render-app';
import { createCar, listDrives, sendFixes } from '../support/tracking-steps';

test('check 5: 3.2 mi at 30 mph and 6 min parked give one finished drive with a $2.32 deduction', async () => {
  const app = await renderApp();
  const car = createCar();

  await act(() => sendFixes(app, [...car.drive(3.2, 30), ...car.park(6)]));
  await runAndSettle();

  expect(listDrives(app)).toMatchObject([
    { status: 'finished', localDate: '2027-01-10', distanceMiles: expect.closeTo(3.2) },
  ]);
  expect(screen.getByLabelText('Deduction: $2.32')).toBeVisible();
});
