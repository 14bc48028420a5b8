/** A scroll view that keeps its focused input, and the content under it, above the keyboard. */
import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  Keyboard,
  ScrollView,
  type FocusEvent,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';
import { space } from '../../constants/theme';

/** The offset left above the input, so that its label stays visible. */
const LABEL_OFFSET = space.xxl;

interface Props extends Omit<ScrollViewProps, 'onFocus' | 'onBlur' | 'onLayout'> {
  ref?: Ref<ScrollView | null>;
}

/** The scroll view clamps the offset, so an input near the end of the content stays lower. */
function scrollToInput(scrollView: ScrollView | null, input: FocusEvent['target'] | null): void {
  if (!scrollView || !input || !Keyboard.isVisible()) return;
  input.measureLayout(scrollView.getNativeScrollRef() as HostInstance, (_left, top) =>
    scrollView.scrollTo({ y: Math.max(0, top - LABEL_OFFSET) }),
  );
}

export function FormScrollView({ ref, ...props }: Props): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const focusedInput = useRef<FocusEvent['target']>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollView.current, []);

  // The viewport shrinks before `keyboardDidShow` on iOS, and after it (`onLayout`) on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToInput(scrollView.current, focusedInput.current),
    );
    return () => subscription.remove();
  }, []);

  function handleFocus(event: FocusEvent): void {
    // An input in a sheet must not also scroll the screen that renders the sheet.
    event.stopPropagation();
    focusedInput.current = event.target;
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onFocus={handleFocus}
      onBlur={() => (focusedInput.current = null)}
      onLayout={() => scrollToInput(scrollView.current, focusedInput.current)}
      {...props}
    />
  );
}
