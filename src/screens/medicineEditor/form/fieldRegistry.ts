import { createContext } from 'react';
import type { TextInput, View } from 'react-native';

import { useRequiredContext } from '../../../shared/react/useRequiredContext';

/** The fields of one screen, for moving the focus and for scrolling to an error. */
interface FieldRegistry {
  registerInput: (field: string, input: TextInput | null) => void;
  focusInput: (field: string) => void;
  /** Returns a function that unregisters `view`. */
  registerInvalidView: (view: View) => () => void;
  /** Returns the distance from the top of `container`, or `null` if no field is invalid. */
  measureFirstError: (container: View) => Promise<number | null>;
}

function measureTop(view: View, container: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(container, (_, top) => resolve(top)));
}

export function createFieldRegistry(): FieldRegistry {
  const inputs = new Map<string, TextInput | null>();
  const invalidViews = new Set<View>();

  return {
    registerInput(field, input) {
      inputs.set(field, input);
    },
    focusInput(field) {
      inputs.get(field)?.focus();
    },
    registerInvalidView(view) {
      invalidViews.add(view);
      return () => invalidViews.delete(view);
    },
    async measureFirstError(container) {
      const tops = await Promise.all([...invalidViews].map(view => measureTop(view, container)));
      return tops.length > 0 ? Math.min(...tops) : null;
    },
  };
}

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);

export function useFieldRegistry(): FieldRegistry {
  return useRequiredContext(FieldRegistryContext, 'FieldRegistryContext');
}
