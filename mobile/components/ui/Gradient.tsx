import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

/** A diagonal background that fills its parent, which clips it with `overflow-hidden`. */
export function Gradient({ colors }: { colors: readonly [string, string] }) {
  return <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />;
}
