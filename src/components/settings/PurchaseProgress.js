import { ActivityIndicator } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import ProblemText from '../ProblemText';

export default function PurchaseProgress({ isBusy, problem }) {
  const colors = useColors();
  return (
    <>
      {isBusy && <ActivityIndicator aria-label="Waiting for the store" color={colors.primary} />}
      <ProblemText text={problem} />
    </>
  );
}
