import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

/** While the screen is focused, the back button calls `onPress` and does not navigate. */
export function useAndroidBackButton(onPress?: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress?.();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onPress]),
  );
}
