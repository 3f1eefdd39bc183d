import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/theme/colors';
import type { NoticeKind } from '../hooks/use-billing-actions';

type Appearance = { icon: IconName; tone: Tone };

const FAILURE_APPEARANCE: Appearance = { icon: 'alert-circle-outline', tone: 'danger' };
const APPEARANCES: Partial<Record<NoticeKind, Appearance>> = {
  pending: { icon: 'time-outline', tone: 'warning' },
  suspended: { icon: 'pause-circle-outline', tone: 'warning' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'warning' },
  nothingToRestore: { icon: 'information-circle-outline', tone: 'neutral' },
  restoreIncomplete: { icon: 'information-circle-outline', tone: 'neutral' },
};

export function BillingNotice({ kind }: { kind: NoticeKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      role="alert"
      {...(APPEARANCES[kind] ?? FAILURE_APPEARANCE)}
      message={t(`subscription.notices.${kind}`)}
    />
  );
}
