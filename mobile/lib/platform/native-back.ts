import { BackHandler } from 'react-native';

export function addNativeBackHandler(handleBack: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
  return () => subscription.remove();
}
