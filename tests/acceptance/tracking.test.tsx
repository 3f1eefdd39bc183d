import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { showFixes } from '../support/show-fixes';
import { createCar, listDrives } from '../support/tracking-steps';

test('check 5: 3.2 mi at 30 mph and 6 min parked give one finished drive with a $2.32 deduction', async () => {
  const app = await renderApp();
  const car = createCar();

  await showFixes(app, [...car.drive(3.2, 30), ...car.park(6)]);

  expect(listDrives(app)).toMatchObject([
    { status: 'finished', localDate: '2027-01-10', distanceMiles: expect.closeTo(3.2) },
  ]);
  expect(screen.getByLabelText('Deduction: $2.32')).toBeVisible();
});
