import type { ComponentType, ReactNode, RefCallback } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

export interface AvoidingViewProps extends ViewProps {
  /** Added to the padding. */
  keyboardVerticalOffset?: number;
  /** For a view that does not start at the top of the screen. */
  automaticOffset?: boolean;
}

/** Keeps content clear of the on-screen keyboard. A browser does that itself. */
export interface KeyboardLayout {
  Provider: ComponentType<{ children: ReactNode }>;
  /** Pads its bottom by the height that the keyboard covers. */
  AvoidingView: ComponentType<AvoidingViewProps>;
  /** Scrolls the focused field above the keyboard. */
  AwareScrollView: ComponentType<ScrollViewProps & { ref?: RefCallback<ScrollView> }>;
  /** Renders its children only while the keyboard is closed. */
  HiddenWhileOpen: ComponentType<{ children: ReactNode }>;
}
