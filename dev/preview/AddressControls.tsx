import type { ReactNode } from 'react';
import type { Runtime } from '@/app/runtime';
import type { FakeServices } from '../fakes/create-fake-services';
import { setOnline } from '../fakes/fake-connectivity';
import { GEOCODER_RESPONSES, type FakeGeocoder } from '../fakes/fake-geocoder';
import { ControlGroup, SelectControl } from './controls';
import { useObservable } from './use-observable';

function GeocoderControl({ geocoder }: { geocoder: FakeGeocoder }): ReactNode {
  return (
    <SelectControl
      label="Geocoder"
      options={GEOCODER_RESPONSES}
      value={useObservable(geocoder.response)}
      onChange={geocoder.response.set}
    />
  );
}

export function AddressControls({ services }: { runtime: Runtime; services: FakeServices }): ReactNode {
  return (
    <ControlGroup title="Addresses">
      <SelectControl
        label="Network"
        options={['online', 'offline']}
        value={useObservable(services.connectivity.isOnline) ? 'online' : 'offline'}
        onChange={(network) => setOnline(services, network === 'online')}
      />
      {services.geocoder && <GeocoderControl geocoder={services.geocoder} />}
    </ControlGroup>
  );
}
