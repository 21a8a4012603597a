import { Platform, type AccessibilityProps } from 'react-native';

// React Native maps neither `role="slider"` nor `role="tablist"` to a VoiceOver trait.
export const SLIDER_ROLE: AccessibilityProps = { accessibilityRole: 'adjustable' };
export const TAB_LIST_ROLE: AccessibilityProps = {
  accessibilityRole: Platform.OS === 'ios' ? 'tabbar' : 'tablist',
};
