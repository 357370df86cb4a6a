import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the camera route. The second call of a double tap does nothing. */
export function useCloseCamera(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
