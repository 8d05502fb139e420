import isEqual from 'lodash/isEqual';
import { useContext, useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useDoseHighlight } from '../../features/doses/highlightSlice';
import {
  setRequestedKindId,
  useRequestedKindId,
} from '../../features/reminders/readingRequestSlice';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { ContentHiddenContext } from '../../shared/ui/layout/ContentHiddenContext';
import { closeTopSheet } from '../../shared/ui/sheets/sheetStack';

/** Opens the screen of a tapped notification: the reading editor for a reading, otherwise Today. */
export function useNotificationNavigation(navigation: RootScreenProps<'Tabs'>['navigation']): void {
  const dispatch = useDispatch();
  const highlight = useDoseHighlight();
  const kindId = useRequestedKindId();
  const isContentHidden = useContext(ContentHiddenContext);

  // An editor with unsaved changes asks before `popTo` closes it.
  useEffect(() => {
    if (highlight !== null) {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }, [highlight, navigation]);

  useEffect(() => {
    // While `isContentHidden`, the editor would take the focus from the password field.
    if (kindId === null || isContentHidden) {
      return;
    }
    dispatch(setRequestedKindId(null));
    closeTopSheet();
    // The system can report the launch tap twice, so `topRoute` can already be this editor.
    const topRoute = navigation.getState().routes.at(-1);
    if (topRoute?.name !== 'ReadingEditor' || !isEqual(topRoute.params, { kindId })) {
      navigation.push('ReadingEditor', { kindId });
    }
  }, [dispatch, isContentHidden, kindId, navigation]);
}
