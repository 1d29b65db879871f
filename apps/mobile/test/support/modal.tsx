import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

/** React Native's Modal as the platforms have it: only iOS reports that it has been dismissed. */
export default function Modal({ visible, onDismiss, onRequestClose, children }) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (visible && Platform.OS === 'ios') return () => reportDismissal();
  }, [visible]);

  if (!visible) return null;
  return (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  );
}
