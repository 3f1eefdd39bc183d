import { useEffect, type ReactNode } from 'react';
import type { Runtime } from '@/app/runtime';
import { applyTrackingSettings, handleNotificationAction } from '@/features/tracking/tracking-commands';
import { LOCATION_ACCESS_LEVELS, type LocationStatus } from '@/services/location';
import type { FakeServices } from '../fakes/create-fake-services';
import { ControlGroup, SelectControl } from './controls';
import { GPS_SIGNALS, gpsSignal, simulateRoute, type Route } from './simulate-route';
import { useObservable } from './use-observable';

const PARKED_FIX_INTERVAL_MS = 20_000;

const ROUTES: Record<string, Route> = {
  'Drive 3.2 mi and park': (car) => [...car.park(0.1), ...car.drive(3.2), ...car.park(6)],
  'Drive 1 mi': (car) => [...car.park(0.1), ...car.drive(1), ...car.park(0.2)],
  'Park 2 min': (car) => car.park(2),
  'Park 6 min': (car) => car.park(6),
  'Lose 20 mi of fixes': (car) => {
    const fixesBeforeGap = car.park(0.2);
    car.drive(20);
    return [...fixesBeforeGap, ...car.park(0.2)];
  },
};

interface ControlsProps {
  runtime: Runtime;
  services: FakeServices;
}

function OnOffControl(props: { label: string; isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  return (
    <SelectControl
      label={props.label}
      options={['on', 'off']}
      value={props.isOn ? 'on' : 'off'}
      onChange={(value) => props.onChange(value === 'on')}
    />
  );
}

/** Each change stands for a visit to the system's settings and a return to the app. */
function PermissionControls({ runtime, services: { location, notifications } }: ControlsProps): ReactNode {
  const status = useObservable(location.status);

  function updateStatus(changes: Partial<LocationStatus>): void {
    location.status.set({ ...status, ...changes });
    void runtime.runTask(applyTrackingSettings());
  }

  function setNotificationsGranted(isGranted: boolean): void {
    notifications.permission.set({ isGranted, canPrompt: true });
    void runtime.runTask(applyTrackingSettings());
  }

  return (
    <ControlGroup title="Permissions">
      <SelectControl
        label="Location"
        options={LOCATION_ACCESS_LEVELS}
        value={status.access}
        onChange={(access) => updateStatus({ access, canPrompt: access !== 'denied' })}
      />
      <SelectControl
        label="Answer to prompts"
        options={['always', 'whileUsing', 'denied']}
        value={useObservable(location.promptAnswer)}
        onChange={location.promptAnswer.set}
      />
      <OnOffControl
        label="Precise location"
        isOn={status.isPrecise}
        onChange={(isPrecise) => updateStatus({ isPrecise })}
      />
      <OnOffControl
        label="Location services"
        isOn={status.isServiceEnabled}
        onChange={(isServiceEnabled) => updateStatus({ isServiceEnabled })}
      />
      <OnOffControl
        label="Notifications"
        isOn={useObservable(notifications.permission).isGranted}
        onChange={setNotificationsGranted}
      />
    </ControlGroup>
  );
}

function RouteControls({ runtime, services: { location } }: ControlsProps): ReactNode {
  useEffect(() => {
    const reportPosition = (): void => void simulateRoute(runtime, location, (car) => [car.getFix()]);
    const timer = setInterval(reportPosition, PARKED_FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runtime, location]);

  return (
    <ControlGroup title="Driving">
      <SelectControl
        label="GPS signal"
        options={GPS_SIGNALS}
        value={useObservable(gpsSignal)}
        onChange={gpsSignal.set}
      />
      <p>Each button moves the app’s clock ahead.</p>
      {Object.entries(ROUTES).map(([name, route]) => (
        <button key={name} onClick={() => void simulateRoute(runtime, location, route)}>
          {name}
        </button>
      ))}
    </ControlGroup>
  );
}

function NotificationControls({ runtime, services }: ControlsProps): ReactNode {
  const notification = useObservable(services.notifications.ongoing);
  return (
    <ControlGroup title="Notification">
      <p>{notification?.title ?? 'None is showing.'}</p>
      {notification?.actions.map(({ id, label }) => (
        <button key={id} onClick={() => void runtime.runTask(handleNotificationAction(id))}>
          {label}
        </button>
      ))}
    </ControlGroup>
  );
}

export function TrackingControls(props: ControlsProps): ReactNode {
  return (
    <>
      <RouteControls {...props} />
      <PermissionControls {...props} />
      <NotificationControls {...props} />
    </>
  );
}
