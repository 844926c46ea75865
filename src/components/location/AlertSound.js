import useAlertSound from '../../hooks/useAlertSound';

/** Draws nothing, and sounds for as long as the alert that holds it is on show. */
export default function AlertSound({ alertStyle, volume }) {
  useAlertSound(alertStyle, volume);
  return null;
}
