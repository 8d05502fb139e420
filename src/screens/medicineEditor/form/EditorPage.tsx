import { createContext, type ReactNode, useState } from 'react';
import type { TextInput } from 'react-native';

import { useRequiredContext } from '../../../shared/react/useRequiredContext';
import { FormScreen } from '../../../shared/ui/layout/FormScreen';
import type { StackScreenProps } from '../../../shared/ui/layout/StackScreen';

/** The text inputs of one screen by field, for the keyboard's Next key. */
const InputsContext = createContext<Map<string, TextInput | null> | null>(null);

interface FieldFocus {
  registerInput: (field: string, input: TextInput | null) => void;
  focusInput: (field: string) => void;
}

export function useFieldFocus(): FieldFocus {
  const inputs = useRequiredContext(InputsContext, 'InputsContext');
  return {
    registerInput: (field, input) => void inputs.set(field, input),
    focusInput: field => inputs.get(field)?.focus(),
  };
}

interface EditorPageProps extends StackScreenProps {
  footer: ReactNode;
}

/** The layout of each editor screen. */
export function EditorPage({ children, ...screenProps }: EditorPageProps): ReactNode {
  const [inputs] = useState(() => new Map<string, TextInput | null>());

  return (
    <FormScreen {...screenProps}>
      <InputsContext value={inputs}>{children}</InputsContext>
    </FormScreen>
  );
}
