import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { ColorScheme } from '../../src/shared/platform/deviceSources';
import { getElement } from '../getElement';

interface SystemDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  colorScheme: ColorScheme;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A modal over the whole simulated screen. Its inputs must be valid before it confirms. */
export function SystemDialog(props: SystemDialogProps): ReactElement {
  const { title, confirmLabel, cancelLabel, colorScheme, onConfirm, onCancel, children } = props;

  return createPortal(
    <div
      className="system-dialog"
      role="dialog"
      aria-modal
      aria-label={title}
      style={{ colorScheme }}
      // React bubbles a portal's events to the app's Pressables, which a native modal does not.
      onClick={event => event.stopPropagation()}
      onKeyDown={event => {
        event.stopPropagation();
        if (event.key === 'Escape') {
          onCancel();
        }
      }}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm();
        }}
      >
        <h2>{title}</h2>
        {children}
        <footer>
          <button type="button" onClick={() => onCancel()}>
            {cancelLabel}
          </button>
          <button type="submit">{confirmLabel}</button>
        </footer>
      </form>
    </div>,
    getElement('screen'),
  );
}
