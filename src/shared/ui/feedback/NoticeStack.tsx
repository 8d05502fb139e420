import sortBy from 'lodash/sortBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {
  Children,
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface RegisteredNotice {
  id: string;
  /** The index of the stack's child that renders the notice. */
  childIndex: number;
}

interface NoticeStackState {
  /** In order of `childIndex`. */
  notices: RegisteredNotice[];
  isExpanded: boolean;
  setIsExpanded: (isExpanded: boolean) => void;
  /** Returns the function that unregisters the notice. */
  registerNotice: (notice: RegisteredNotice) => () => void;
}

const NoticeStackContext = createContext<NoticeStackState | null>(null);
const ChildIndexContext = createContext(0);

interface NoticeStackProps {
  /** In order of importance. Each renders any number of `Notice`s, which the parent spaces. */
  children: ReactNode;
}

/** Shows only the first `Notice` inside it, with a button that reveals the others. */
export function NoticeStack({ children }: NoticeStackProps): ReactNode {
  const [notices, setNotices] = useState<RegisteredNotice[]>([]);
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded && notices.length <= 1) {
    setIsExpanded(false);
  }

  const registerNotice = useCallback((notice: RegisteredNotice) => {
    setNotices(others => sortBy([...others, notice], 'childIndex'));
    return () => setNotices(all => all.filter(other => other !== notice));
  }, []);

  return (
    <NoticeStackContext value={{ notices, isExpanded, setIsExpanded, registerNotice }}>
      {Children.map(children, (child, childIndex) => (
        <ChildIndexContext value={childIndex}>{child}</ChildIndexContext>
      ))}
    </NoticeStackContext>
  );
}

interface StackedNotice {
  isHidden: boolean;
  /** Set for the first of several notices. */
  toggleProps: NoticeStackToggleProps | null;
}

/** Registers the calling `Notice` with the `NoticeStack` around it, if there is one. */
export function useStackedNotice(): StackedNotice {
  const stack = useContext(NoticeStackContext);
  const childIndex = useContext(ChildIndexContext);
  const id = useId();
  const registerNotice = stack?.registerNotice;

  useLayoutEffect(() => registerNotice?.({ id, childIndex }), [childIndex, id, registerNotice]);

  if (stack === null || stack.notices.length <= 1) {
    return { isHidden: false, toggleProps: null };
  }
  const { notices, isExpanded, setIsExpanded } = stack;
  if (notices[0]?.id !== id) {
    return { isHidden: !isExpanded, toggleProps: null };
  }
  return {
    isHidden: false,
    toggleProps: { otherNoticeCount: notices.length - 1, isExpanded, onChange: setIsExpanded },
  };
}

interface NoticeStackToggleProps {
  otherNoticeCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function NoticeStackToggle({
  otherNoticeCount,
  isExpanded,
  onChange,
}: NoticeStackToggleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.toggleLine}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onChange(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="labelStrong">{t('moreNotices', { count: otherNoticeCount })}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} strokeWidth={2} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  toggleLine: { alignItems: 'center', marginVertical: -spacing.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
}));
