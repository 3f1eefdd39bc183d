import { useState, type ReactNode } from 'react';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
import { useServices } from '@/services/services-context';
import { getLocalDate, type LocalDate } from '@/units/time';
import { EarningForm } from '../components/EarningForm';
import { useGetEarningQuery, useGetLatestEarningQuery } from '../earning-api';
import type { EarningDraft } from '../earning-form-schema';
import { useDeleteEarning } from '../hooks/use-delete-earning';

/** Without `earningId`, the form adds an earning. `visibleDate` is in the month that the previous screen shows. */
export type EarningFormParams = { earningId?: string; visibleDate?: LocalDate } | undefined;

function createDraft(id: string): Omit<EarningDraft, 'platform'> {
  const earnedAtMs = Date.now();
  return {
    id,
    localDate: getLocalDate(earnedAtMs),
    earnedAtMs,
    amountCents: null,
    tipsCents: 0,
    offerId: null,
    note: null,
  };
}

function NewEarningForm({ visibleDate }: { visibleDate?: LocalDate }): ReactNode {
  const { createId } = useServices();
  const [draft] = useState(() => createDraft(createId()));
  const query = useGetLatestEarningQuery();
  if (query.data === undefined) return <QueryStatus query={query} />;
  return (
    <EarningForm draft={{ ...draft, platform: query.data?.platform ?? 'uber' }} visibleDate={visibleDate} />
  );
}

function StoredEarningForm({ id, visibleDate }: { id: string; visibleDate?: LocalDate }): ReactNode {
  const deleteEarning = useDeleteEarning();
  const query = useGetEarningQuery(id);
  useLeaveWhenDeleted(query.data);
  if (!query.data) return <QueryStatus query={query} />;
  return <EarningForm draft={query.data} visibleDate={visibleDate} onDelete={() => deleteEarning(id)} />;
}

export function EarningFormScreen({ route }: { route: { params?: EarningFormParams } }): ReactNode {
  const { earningId, visibleDate } = route.params ?? {};
  return earningId ? (
    <StoredEarningForm id={earningId} visibleDate={visibleDate} />
  ) : (
    <NewEarningForm visibleDate={visibleDate} />
  );
}
