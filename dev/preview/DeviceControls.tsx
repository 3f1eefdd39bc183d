import type { ReactNode } from 'react';
import { LANGUAGES } from '@/i18n/languages';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { THEME_PREFERENCES, updatePreferences } from '@/store/preferences-slice';
import { DISTANCE_UNITS } from '@/units/distance';
import { ControlGroup, SelectControl } from './controls';
import { fontScale, operatingSystem, screenWidth } from './phone-settings';
import { useObservable } from './use-observable';

export function DeviceControls(): ReactNode {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  return (
    <ControlGroup title="Phone">
      <SelectControl
        label="System"
        options={['android', 'ios']}
        value={useObservable(operatingSystem)}
        onChange={(value) => {
          operatingSystem.set(value);
          location.reload();
        }}
      />
      <SelectControl
        label="Width"
        options={['360', '390', '430']}
        value={String(useObservable(screenWidth))}
        onChange={(width) => screenWidth.set(Number(width))}
      />
      <SelectControl
        label="Font scale"
        options={['1', '1.5']}
        value={String(useObservable(fontScale))}
        onChange={(value) => {
          fontScale.set(Number(value));
          location.reload();
        }}
      />
      <SelectControl
        label="Language"
        options={LANGUAGES}
        value={preferences.language}
        onChange={(language) => dispatch(updatePreferences({ language }))}
      />
      <SelectControl
        label="Unit"
        options={DISTANCE_UNITS}
        value={preferences.distanceUnit}
        onChange={(distanceUnit) => dispatch(updatePreferences({ distanceUnit }))}
      />
      <SelectControl
        label="Theme"
        options={THEME_PREFERENCES}
        value={preferences.theme}
        onChange={(theme) => dispatch(updatePreferences({ theme }))}
      />
    </ControlGroup>
  );
}
