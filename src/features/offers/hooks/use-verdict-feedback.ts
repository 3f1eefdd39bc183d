import { useEffect } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/services/services-context';
import { evaluateOffer } from '../evaluate-offer';
import { formatVerdictReason } from '../format-offer';
import type { OfferTerms } from '../offer';

/** Plays a haptic and tells a screen reader when a verdict appears or changes. */
export function useVerdictFeedback(terms: OfferTerms): void {
  const formatter = useFormatter();
  const { haptics } = useServices();
  const evaluation = evaluateOffer(terms, terms);
  const { verdict } = evaluation;
  const description = `${formatter.t(`offers.verdicts.${verdict}`)}. ${formatVerdictReason(evaluation, terms, formatter)}`;
  useAnnouncement(verdict === 'incomplete' ? null : description);
  useEffect(() => {
    if (verdict !== 'incomplete') haptics.playLightImpact();
  }, [verdict, haptics]);
}
