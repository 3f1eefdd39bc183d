import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card, ListCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { useTrackingBanners } from '../hooks/use-tracking-banners';
import { useTrackingDispatch } from '../hooks/use-tracking-dispatch';
import { changeTrackingSettings } from '../tracking-commands';
import {
  selectTrackingSettings,
  START_SPEED_OPTIONS_MPH,
  STOP_DELAY_OPTIONS_MINUTES,
  type TrackingSettings,
} from '../tracking-slice';

interface DetectionFieldsProps {
  settings: TrackingSettings;
  onChange: (changes: Partial<TrackingSettings>) => void;
}

function DetectionFields({ settings, onChange }: DetectionFieldsProps): ReactNode {
  const { t, distanceUnit, unitsPerMile, formatNumber } = useFormatter();
  const speedUnit = t(`tracking.settings.speedUnits.${distanceUnit}`);
  const formatSpeed = (speedMph: number): string => formatNumber(speedMph * unitsPerMile, [0, 0]);

  return (
    <>
      <Card>
        <SegmentedField
          label={t('tracking.settings.startSpeed', { unit: speedUnit })}
          hint={t('tracking.settings.startSpeedHint', {
            speed: formatSpeed(settings.startSpeedMph),
            unit: speedUnit,
          })}
          options={START_SPEED_OPTIONS_MPH.map((value) => ({ value, label: formatSpeed(value) }))}
          value={settings.startSpeedMph}
          onChange={(startSpeedMph) => onChange({ startSpeedMph })}
        />
      </Card>
      <Card>
        <SegmentedField
          label={t('tracking.settings.stopDelay')}
          hint={t('tracking.settings.stopDelayHint', { minutes: settings.stopDelayMinutes })}
          options={STOP_DELAY_OPTIONS_MINUTES.map((value) => ({ value, label: String(value) }))}
          value={settings.stopDelayMinutes}
          onChange={(stopDelayMinutes) => onChange({ stopDelayMinutes })}
        />
      </Card>
    </>
  );
}

export function TrackingSettingsScreen(): ReactNode {
  const { t } = useFormatter();
  const dispatchCommand = useTrackingDispatch();
  const settings = useAppSelector(selectTrackingSettings);
  const banners = useTrackingBanners();
  const changeSettings = (changes: Partial<TrackingSettings>): void =>
    void dispatchCommand(changeTrackingSettings(changes));

  return (
    <ScrollScreen>
      {banners.map((banner) => (
        <Banner key={banner.key} content={banner} />
      ))}
      <ListCard>
        <SwitchRow
          icon="navigate-outline"
          title={t('tracking.settings.autoTracking')}
          details={[
            t(settings.isAutoTrackingEnabled ? 'tracking.settings.autoOn' : 'tracking.settings.autoOff'),
          ]}
          isOn={settings.isAutoTrackingEnabled}
          onChange={(isAutoTrackingEnabled) => changeSettings({ isAutoTrackingEnabled })}
        />
      </ListCard>
      {settings.isAutoTrackingEnabled && <DetectionFields settings={settings} onChange={changeSettings} />}
      <Footnote>{t('tracking.settings.manualNote')}</Footnote>
      <Footnote>{t('tracking.settings.privacyNote')}</Footnote>
    </ScrollScreen>
  );
}
