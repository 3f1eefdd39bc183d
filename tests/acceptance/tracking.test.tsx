import { screen } from '@testing-library/react-native';
import { listStoredDrives } from '@tests/support/drive-records';
import { renderApp } from '@tests/support/render-app';
import { sendFixesAndSettle } from '@tests/support/send-fixes-and-settle';
import { createCar } from '@tests/support/tracking-steps';

test('check 5: 3.2 mi at 30 mph and 6 min parked give one finished drive with a $2.32 deduction', async () => {
  const app = await renderApp();
  const car = createCar();

  await sendFixesAndSettle(app, [...car.drive(3.2, 30), ...car.park(6)]);

  expect(listStoredDrives(app)).toMatchObject([
    { status: 'finished', localDate: '2027-01-10', distanceMiles: expect.closeTo(3.2) },
  ]);
  expect(screen.getByLabelText('Deduction: $2.32')).toBeVisible();
});
