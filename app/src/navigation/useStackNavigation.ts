import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from './routes';

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
