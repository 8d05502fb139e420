import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';

import {
  clearHighlight,
  type DoseHighlight,
  useDoseHighlight,
} from '../../features/doses/highlightSlice';
import { useServices } from '../../shared/platform/PlatformServices';
import { ContentHiddenContext } from '../../shared/ui/layout/ContentHiddenContext';
import { closeTopSheet } from '../../shared/ui/sheets/sheetStack';

/** Lets the navigation to Today and the notices above the list settle before scrolling. */
const SCROLL_DELAY_MS = 400;

/**
 * Scrolls to the doses of a tapped notification once Today is visible. The highlight lasts until
 * the user leaves Today or the app: a timeout would move the rows' buttons under the finger.
 */
export function useNotificationHighlight(scrollToDoses: (doseEventIds: string[]) => void): void {
  const { appState } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const highlight = useDoseHighlight();
  const isContentHidden = useContext(ContentHiddenContext);
  const isVisible = useIsFocused() && !isContentHidden;
  const shownHighlightRef = useRef<DoseHighlight>(null);
  const handleShow = useEffectEvent(scrollToDoses);

  useEffect(() => {
    if (highlight === null || highlight === shownHighlightRef.current || !isVisible) {
      return undefined;
    }
    shownHighlightRef.current = null;
    closeTopSheet();

    const timerId = setTimeout(() => {
      shownHighlightRef.current = highlight;
      handleShow(highlight.doseEventIds);
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [highlight, isVisible]);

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
}
