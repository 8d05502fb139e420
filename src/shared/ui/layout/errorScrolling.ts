import minBy from 'lodash/minBy';
import { createContext, type RefObject, useMemo, useRef } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme/tokens';

/** Room above an error for its field and label. */
const FIELD_HEIGHT = 160;
/** Lets React render the errors that a submit handler has set. */
const RENDER_DELAY_MS = 50;

interface VerticalBounds {
  top: number;
  height: number;
}

/** Returns the function that unregisters `errorView`. */
type RegisterError = (errorView: View) => () => void;

interface ErrorScrolling {
  viewportRef: RefObject<View | null>;
  contentRef: RefObject<View | null>;
  registerError: RegisterError;
  handleSubmitEnd: () => void;
}

/** Connects each `FieldError` to the `ScreenScrollView` around it. */
export const RegisterErrorContext = createContext<RegisterError | null>(null);

/** Set in the footer of a `ScreenScrollView`. A `Button` calls it when its handler has finished. */
export const SubmitEndContext = createContext<(() => void) | null>(null);

function measureBounds(view: View): Promise<VerticalBounds> {
  return new Promise(resolve =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );
}

/** The shortest scroll that shows all of `error` and, if there is room, its field. */
function getScrollDistance(error: VerticalBounds, visibleArea: VerticalBounds): number {
  const errorTop = error.top - visibleArea.top;
  const distanceToField = Math.min(0, errorTop - FIELD_HEIGHT);
  const distanceToErrorEnd = errorTop + error.height + spacing.md - visibleArea.height;
  return Math.min(errorTop, Math.max(distanceToField, distanceToErrorEnd));
}

/** Scrolls to the topmost error after each submission, and when a valid form turns invalid. */
export function useErrorScrolling(scrollRef: RefObject<ScrollView | null>): ErrorScrolling {
  const isMotionReduced = useReducedMotion();
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);

  return useMemo(() => {
    const errorViews = new Set<View>();

    async function scrollToFirstError(keyboardHeight: number): Promise<void> {
      if (viewportRef.current === null || contentRef.current === null) {
        return;
      }
      const [viewport, content] = await Promise.all([
        measureBounds(viewportRef.current),
        measureBounds(contentRef.current),
      ]);
      // Read after the first `await`, when every error of the same render has registered.
      const firstError = minBy(await Promise.all([...errorViews].map(measureBounds)), 'top');
      if (firstError) {
        const visibleArea = { ...viewport, height: viewport.height - keyboardHeight };
        const y = viewport.top - content.top + getScrollDistance(firstError, visibleArea);
        scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
      }
    }

    function registerError(errorView: View): () => void {
      errorViews.add(errorView);
      if (errorViews.size === 1) {
        void scrollToFirstError(
          KeyboardController.isVisible() ? KeyboardController.state().height : 0,
        );
      }
      return () => void errorViews.delete(errorView);
    }

    function handleSubmitEnd(): void {
      setTimeout(() => {
        if (errorViews.size > 0) {
          // A focused field would scroll itself back into view.
          Keyboard.dismiss();
          void scrollToFirstError(0);
        }
      }, RENDER_DELAY_MS);
    }

    return { viewportRef, contentRef, registerError, handleSubmitEnd };
  }, [isMotionReduced, scrollRef]);
}
