import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back once the record that a screen shows no longer exists. `record` is undefined while it loads. */
export function useLeaveWhenDeleted(record: object | null | undefined): void {
  const navigation = useNavigation();
  const shouldLeave = useIsFocused() && record === null;

  useEffect(() => {
    if (shouldLeave) navigation.goBack();
  }, [shouldLeave, navigation]);
}
