import type { ReactNode } from 'react';
import type { Runtime } from '@/app/runtime';
import { grantReaderConsent } from '@/features/offers/offer-settings-slice';
import { recordOfferReading } from '@/features/offers/record-offer-reading';
import { useAppDispatch } from '@/store/hooks';
import type { FakeOfferReader } from '../fakes/fake-offer-reader';
import { SAMPLE_READINGS, stampReading, type SampleReading } from '../samples/sample-offers';
import { ControlGroup, SelectControl } from './controls';
import { logFailure } from './faults';
import { useObservable } from './use-observable';

const SERVICE_STATES = ['off', 'disconnected', 'connected'] as const;

export function OfferControls({
  runtime,
  offerReader,
}: {
  runtime: Runtime;
  offerReader: FakeOfferReader;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { isEnabled, isConnected } = useObservable(offerReader.status);
  const enabledState = isConnected ? 'connected' : 'disconnected';

  function setServiceState(state: (typeof SERVICE_STATES)[number]): void {
    if (state !== 'off') dispatch(grantReaderConsent());
    offerReader.status.set({ isEnabled: state !== 'off', isConnected: state === 'connected' });
  }

  function sendReading(reading: SampleReading): void {
    setServiceState('connected');
    runtime.runTask(recordOfferReading(stampReading(reading))).catch(logFailure);
  }

  return (
    <ControlGroup title="Offer reader">
      <SelectControl
        label="Service"
        options={SERVICE_STATES}
        value={isEnabled ? enabledState : 'off'}
        onChange={setServiceState}
      />
      <p>Sending an offer connects the service. Its overlay needs Premium.</p>
      {Object.entries(SAMPLE_READINGS).map(([name, reading]) => (
        <button key={name} onClick={() => sendReading(reading)}>
          {name}
        </button>
      ))}
    </ControlGroup>
  );
}
