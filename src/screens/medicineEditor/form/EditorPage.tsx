import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyleHook } from '../../../shared/theme/createStyleHook';
import type { Action } from '../../../shared/ui/buttons/Action';
import { Button } from '../../../shared/ui/buttons/Button';
import { FormScreen } from '../../../shared/ui/layout/FormScreen';
import type { ScreenScrollViewRef } from '../../../shared/ui/layout/ScreenScrollView';
import { createFieldRegistry, FieldRegistryContext } from './fieldRegistry';

const ERROR_TOP_MARGIN = 24;

interface EditorPageProps {
  title: string;
  submitAction: Action;
  isSubmitting?: boolean;
  children: ReactNode;
}

/** The layout of each editor screen. After its button is pressed, it scrolls to the first error. */
export function EditorPage({
  title,
  submitAction,
  isSubmitting,
  children,
}: EditorPageProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScreenScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [registry] = useState(createFieldRegistry);
  const [submitCount, setSubmitCount] = useState(0);

  const scrollToFirstError = useEffectEvent(async () => {
    const errorTop = contentRef.current && (await registry.measureFirstError(contentRef.current));
    if (errorTop !== null) {
      const y = Math.max(0, errorTop - ERROR_TOP_MARGIN);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }
  });

  useEffect(() => {
    void scrollToFirstError();
  }, [submitCount]);

  function handleSubmit(): unknown {
    // A focused field would scroll itself back into view.
    Keyboard.dismiss();
    setSubmitCount(count => count + 1);
    return submitAction.onPress();
  }

  return (
    <FormScreen
      title={title}
      scrollRef={scrollRef}
      footer={<Button label={submitAction.label} isLoading={isSubmitting} onPress={handleSubmit} />}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldRegistryContext value={registry}>{children}</FieldRegistryContext>
      </View>
    </FormScreen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { gap: spacing.md },
}));
