import { useState } from 'react';
import { resetList } from '../../checklists/confirmations';
import { apply } from '../../services/store';
import Dialog from '../Dialog';

/** A button, drawn `as` any kind, that resets a checklist after asking. */
export default function ResetButton({ listId, as: Button, ...props }) {
  const [askedId, setAskedId] = useState(null);

  function reset() {
    setAskedId(null);
    apply(resetList, { listId: askedId });
  }

  return (
    <>
      <Button {...props} onPress={() => setAskedId(listId)} />
      {askedId && (
        <Dialog
          title="Reset this checklist?"
          message="Every tick is cleared, and kept as the last round. The items stay."
          onClose={() => setAskedId(null)}
          action={{ label: 'Reset', onPress: reset }}
        />
      )}
    </>
  );
}
