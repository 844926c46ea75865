import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';

export default function ProblemText({ text }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <AppText role="alert" aria-live="assertive" size={14} tone="danger">
      {text}
    </AppText>
  );
}
