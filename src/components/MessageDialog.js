import Dialog from './Dialog';

export default function MessageDialog({ message, onClose }) {
  return message ? <Dialog message={message} closeLabel="OK" onClose={onClose} /> : null;
}
