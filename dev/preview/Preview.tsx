import { useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { App } from '@/app/App';
import type { AppStore } from '@/app/create-store';
import type { Runtime } from '@/app/runtime';
import type { FakeServices } from '../fakes/create-fake-services';
import { AddressControls } from './AddressControls';
import { DataControls } from './DataControls';
import { DeviceControls } from './DeviceControls';
import { FakeDialog } from './FakeDialog';
import { FakeOverlay } from './FakeOverlay';
import { logFailure } from './faults';
import { OfferControls } from './OfferControls';
import { screenWidth } from './phone-settings';
import { SubscriptionControls } from './SubscriptionControls';
import { TrackingControls } from './TrackingControls';
import { useObservable } from './use-observable';
import './preview.css';

/** The app at phone size, beside the controls for its fakes. */
export function Preview({ runtime, services }: { runtime: Runtime; services: FakeServices }): ReactNode {
  const { offerReader, dialogs } = services;
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => void runtime.start().then(setStore, logFailure), [runtime]);

  return (
    <div className="preview">
      <main className="phone" style={{ width: useObservable(screenWidth) }}>
        <App runtime={runtime} />
        {offerReader && <FakeOverlay offerReader={offerReader} />}
        <FakeDialog dialogs={dialogs} />
      </main>
      <aside className="panel" aria-label="Preview controls">
        <DataControls runtime={runtime} />
        {store && (
          <StoreProvider store={store}>
            <DeviceControls />
            {offerReader && <OfferControls runtime={runtime} offerReader={offerReader} />}
            <TrackingControls runtime={runtime} services={services} />
            <AddressControls runtime={runtime} services={services} />
            <SubscriptionControls runtime={runtime} services={services} />
          </StoreProvider>
        )}
      </aside>
    </div>
  );
}
