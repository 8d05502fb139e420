import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type RefObject, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';

import {
  clearHighlight,
  type DoseHighlight,
  useDoseHighlight,
} from '../../features/doses/highlightSlice';
import { useServices } from '../../shared/platform/ServicesContext';
import { sizes } from '../../shared/theme/tokens';
import { ContentHiddenContext } from '../../shared/ui/layout/ContentHiddenContext';
import type { ScreenScrollViewRef } from '../../shared/ui/layout/ScreenScrollView';
import { closeTopSheet } from '../../shared/ui/sheets/sheetStack';

/** Lets the navigation to Today and the notices above the list settle before measuring. */
const SCROLL_DELAY_MS = 400;
const GROUP_HEADER_HEIGHT = sizes.largeControl;

interface NotificationHighlight {
  doseEventIds: string[];
  /** For the first highlighted row, to which the screen scrolls. */
  rowRef: RefObject<View | null>;
  /** For the topmost content, from which the scroll offset is measured. */
  originRef: RefObject<View | null>;
  scrollRef: RefObject<ScreenScrollViewRef | null>;
}

/**
 * Scrolls to the doses of a tapped notification once Today is visible. The highlight lasts until
 * the user leaves Today or the app: a timeout would move the rows' buttons under the finger.
 */
export function useNotificationHighlight(): NotificationHighlight {
  const { appState } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const highlight = useDoseHighlight();
  const isContentHidden = useContext(ContentHiddenContext);
  const isVisible = useIsFocused() && !isContentHidden;
  const isMotionReduced = useReducedMotion();
  const rowRef = useRef<View>(null);
  const originRef = useRef<View>(null);
  const scrollRef = useRef<ScreenScrollViewRef>(null);
  const shownHighlightRef = useRef<DoseHighlight>(null);

  useEffect(() => {
    if (highlight === null || highlight === shownHighlightRef.current || !isVisible) {
      return undefined;
    }
    shownHighlightRef.current = null;
    closeTopSheet();

    function scrollToRow(): void {
      shownHighlightRef.current = highlight;
      originRef.current?.measureInWindow((_originX, originY) =>
        rowRef.current?.measureInWindow((_rowX, rowY) =>
          scrollRef.current?.scrollTo({
            y: rowY - originY - GROUP_HEADER_HEIGHT,
            animated: !isMotionReduced,
          }),
        ),
      );
    }

    const timerId = setTimeout(scrollToRow, SCROLL_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [highlight, isMotionReduced, isVisible]);

  useEffect(() => {
    function endHighlight(): void {
      shownHighlightRef.current = null;
      dispatch(clearHighlight());
    }

    const removeBlurListener = navigation.addListener('blur', endHighlight);
    const removeAppStateListener = appState.onChange(status => {
      // The user can leave the lock screen, for a password manager, before seeing the highlight.
      if (status === 'background' && shownHighlightRef.current !== null) {
        endHighlight();
      }
    });
    return () => {
      removeBlurListener();
      removeAppStateListener();
    };
  }, [appState, dispatch, navigation]);

  return { doseEventIds: highlight?.doseEventIds ?? [], rowRef, originRef, scrollRef };
}
