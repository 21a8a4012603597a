import 'react-native-svg';

// Phosphor's icon sources pass className, which react-native-svg does not declare.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
