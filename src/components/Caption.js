import AppText from './AppText';

/** The visible label of the control below it. */
export default function Caption({ text }) {
  return (
    <AppText aria-hidden size={14} bold tone="muted">
      {text}
    </AppText>
  );
}
