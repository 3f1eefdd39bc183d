import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ReaderDisclosure } from '../components/ReaderDisclosure';

export function ReaderConsentScreen(): ReactNode {
  const navigation = useNavigation();
  return <ReaderDisclosure onClose={navigation.goBack} />;
}
